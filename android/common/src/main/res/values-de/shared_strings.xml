<resources>
    <string name="control_like">Gefällt mir</string>
    <string name="control_next">Weiter</string>
    <string name="control_pause">Pause</string>
    <string name="control_play">Abspielen</string>
    <string name="control_unlike">Gefällt mir nicht mehr</string>
    <string name="control_wave">Welle starten</string>
</resources>
