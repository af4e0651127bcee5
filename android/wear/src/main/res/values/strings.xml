<resources>
    <string name="connecting">Looking for your phone</string>
    <string name="louder">Louder</string>
    <string name="out_of_reach">Phone out of reach</string>
    <string name="out_of_reach_hint">Bring it closer, with Bluetooth on</string>
    <string name="quieter">Quieter</string>
    <string name="volume">Volume</string>
</resources>
