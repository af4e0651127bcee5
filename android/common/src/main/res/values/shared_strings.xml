<resources>
    <string name="app_name" translatable="false">Woodnote</string>
    <string name="control_like">Like</string>
    <string name="control_next">Next</string>
    <string name="control_pause">Pause</string>
    <string name="control_play">Play</string>
    <string name="control_unlike">Remove like</string>
    <string name="control_wave">Start wave</string>
</resources>
