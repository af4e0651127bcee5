<resources>
    <string name="connecting">Recherche du téléphone</string>
    <string name="louder">Plus fort</string>
    <string name="out_of_reach">Téléphone hors de portée</string>
    <string name="out_of_reach_hint">Rapprochez-le, Bluetooth activé</string>
    <string name="quieter">Moins fort</string>
    <string name="volume">Volume</string>
</resources>
