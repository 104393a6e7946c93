<resources>
    <string name="channel_urgent">Urgent requests</string>
    <string name="channel_call">Calls</string>
    <string name="channel_routine">Requests, replies and messages</string>
</resources>
