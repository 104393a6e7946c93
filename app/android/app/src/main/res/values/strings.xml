<resources>
    <string name="app_name">TeleExpertise</string>
</resources>
