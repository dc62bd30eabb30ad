<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- The services share a process, apart from the app's, with a React runtime of its own. -->
    <application>
        <service
            android:name="org.androidaudioplugin.AudioPluginService"
            android:exported="true"
            android:foregroundServiceType="mediaPlayback"
            android:label="@string/app_name"
            android:process=":plugin">
            <intent-filter>
                <action android:name="org.androidaudioplugin.AudioPluginService.V4" />
            </intent-filter>
            <meta-data
                android:name="org.androidaudioplugin.AudioPluginService.V4#Plugins"
                android:resource="@xml/aap_metadata" />
            <meta-data
                android:name="org.androidaudioplugin.AudioPluginService.V4#Extensions"
                android:value="app.laras.plugin.SampleBankExtension" />
        </service>
        <service
            android:name="org.androidaudioplugin.AudioPluginViewService"
            android:exported="true"
            android:process=":plugin" />
    </application>
</manifest>
