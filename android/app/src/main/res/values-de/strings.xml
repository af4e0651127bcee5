<resources>
    <string name="shortcut_like">Gefällt mir</string>
    <string name="widget_description">Sehen, was läuft, weiterschalten, Favoriten merken und deine Welle starten</string>
    <string name="widget_never_opened">Öffne Woodnote zum Anmelden</string>
</resources>
