<resources>
    <string name="shortcut_like">Me gusta</string>
    <string name="widget_description">Mira qué suena, salta, marca favoritas e inicia tu onda</string>
    <string name="widget_never_opened">Abre Woodnote para iniciar sesión</string>
</resources>
