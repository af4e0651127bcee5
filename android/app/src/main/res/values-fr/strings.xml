<resources>
    <string name="shortcut_like">J’aime</string>
    <string name="widget_description">Voir ce qui passe, passer, aimer et lancer votre vague</string>
    <string name="widget_never_opened">Ouvrez Woodnote pour vous connecter</string>
</resources>
