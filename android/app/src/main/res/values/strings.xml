<resources>
    <string name="shortcut_like">Like this</string>
    <string name="widget_description">See what is playing, skip, like and start your wave</string>
    <string name="widget_never_opened">Open Woodnote to sign in</string>
</resources>
