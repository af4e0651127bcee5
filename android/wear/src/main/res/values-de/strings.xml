<resources>
    <string name="connecting">Dein Handy wird gesucht</string>
    <string name="louder">Lauter</string>
    <string name="out_of_reach">Handy außer Reichweite</string>
    <string name="out_of_reach_hint">Bring es näher, mit Bluetooth an</string>
    <string name="quieter">Leiser</string>
    <string name="volume">Lautstärke</string>
</resources>
