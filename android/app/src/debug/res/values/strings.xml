<resources>
    <string name="app_name">Pinstead Dev</string>
</resources>
