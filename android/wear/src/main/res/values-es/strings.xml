<resources>
    <string name="connecting">Buscando tu móvil</string>
    <string name="louder">Subir volumen</string>
    <string name="out_of_reach">Móvil fuera de alcance</string>
    <string name="out_of_reach_hint">Acércalo, con Bluetooth activado</string>
    <string name="quieter">Bajar volumen</string>
    <string name="volume">Volumen</string>
</resources>
