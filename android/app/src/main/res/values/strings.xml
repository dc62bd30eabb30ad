<resources>
    <string name="app_name">Laras</string>
</resources>
