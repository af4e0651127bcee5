<!-- targetPackage takes no placeholder: keep it the same as applicationId. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/shortcut_wave"
        android:shortcutId="wave"
        android:shortcutShortLabel="@string/control_wave">
        <intent
            android:action="android.intent.action.RUN"
            android:targetClass="app.woodnote.voice.ShortcutActivity"
            android:targetPackage="app.woodnote">
            <extra android:name="command" android:value="wave" />
        </intent>
    </shortcut>
    <shortcut
        android:icon="@drawable/shortcut_like"
        android:shortcutId="like"
        android:shortcutShortLabel="@string/shortcut_like">
        <intent
            android:action="android.intent.action.RUN"
            android:targetClass="app.woodnote.voice.ShortcutActivity"
            android:targetPackage="app.woodnote">
            <extra android:name="command" android:value="likeThis" />
        </intent>
    </shortcut>
    <shortcut
        android:icon="@drawable/shortcut_pause"
        android:shortcutId="pause"
        android:shortcutShortLabel="@string/control_pause">
        <intent
            android:action="android.intent.action.RUN"
            android:targetClass="app.woodnote.voice.ShortcutActivity"
            android:targetPackage="app.woodnote">
            <extra android:name="command" android:value="pause" />
        </intent>
    </shortcut>
    <shortcut
        android:icon="@drawable/shortcut_next"
        android:shortcutId="next"
        android:shortcutShortLabel="@string/control_next">
        <intent
            android:action="android.intent.action.RUN"
            android:targetClass="app.woodnote.voice.ShortcutActivity"
            android:targetPackage="app.woodnote">
            <extra android:name="command" android:value="next" />
        </intent>
    </shortcut>
</shortcuts>
