<!-- The pin of assets/logo.svg. The house is a hole, so it shows in a themed icon too. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group
        android:translateX="38"
        android:translateY="33">
        <path
            android:fillColor="@color/launcher_foreground"
            android:fillType="evenOdd"
            android:pathData="M22,2C11,2 3,10.3 3,20.6C3,34 22,53 22,53s19,-19 19,-32.4C41,10.3 33,2 22,2zM22,11.5l-9,7.5v9.5h6.2v-6h5.6v6H31V19z" />
    </group>
</vector>
