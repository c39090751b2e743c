<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
        <activity
            android:name="com.pinstead.app.MainActivity"
            android:exported="true">
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="https" />
                <data android:host="${linkHost}" />
                <!-- One pattern per code length. A path prefix would also capture plate.png. -->
                <data android:pathPattern="/a/......" />
                <data android:pathPattern="/a/......." />
                <data android:pathPattern="/a/........." />
                <data android:pathPattern="/a/..........." />
            </intent-filter>
        </activity>
    </application>
</manifest>
