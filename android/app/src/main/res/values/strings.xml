<resources>
    <string name="app_name">Pinstead</string>
</resources>
