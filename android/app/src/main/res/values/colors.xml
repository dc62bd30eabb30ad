<resources>
    <color name="background">#13100D</color>
    <color name="accent">#EDBB5F</color>
</resources>
