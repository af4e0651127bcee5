<resources>
    <string name="control_like">Me gusta</string>
    <string name="control_next">Siguiente</string>
    <string name="control_pause">Pausa</string>
    <string name="control_play">Reproducir</string>
    <string name="control_unlike">Ya no me gusta</string>
    <string name="control_wave">Iniciar onda</string>
</resources>
