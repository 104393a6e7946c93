<resources>
    <string name="channel_urgent">Demandes urgentes</string>
    <string name="channel_call">Appels</string>
    <string name="channel_routine">Demandes, réponses et messages</string>
</resources>
