<resources>
    <string name="app_name">Tele-expertise</string>
</resources>
