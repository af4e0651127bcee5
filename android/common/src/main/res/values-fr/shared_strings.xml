<resources>
    <string name="control_like">J’aime</string>
    <string name="control_next">Suivant</string>
    <string name="control_pause">Pause</string>
    <string name="control_play">Lecture</string>
    <string name="control_unlike">Je n’aime plus</string>
    <string name="control_wave">Lancer la vague</string>
</resources>
