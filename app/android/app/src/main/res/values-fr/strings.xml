<resources>
    <string name="app_name">Télé-expertise</string>
</resources>
