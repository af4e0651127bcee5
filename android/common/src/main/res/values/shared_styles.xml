<resources>
    <style name="RemoteText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
    </style>

    <style name="RemoteText.Title">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
        <item name="android:text">@string/app_name</item>
        <item name="android:textColor">@color/ink</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="RemoteText.Caption">
        <item name="android:maxLines">2</item>
        <item name="android:textColor">@color/ink_secondary</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="RemoteText.Title.WaveButton">
        <item name="android:background">@drawable/pill</item>
        <item name="android:gravity">center</item>
        <item name="android:minHeight">48dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:text">@string/control_wave</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/surface</item>
        <item name="android:visibility">gone</item>
    </style>

    <style name="RemoteButton" parent="">
        <item name="android:layout_width">48dp</item>
        <item name="android:layout_height">48dp</item>
        <item name="android:background">?android:attr/selectableItemBackgroundBorderless</item>
        <item name="android:scaleType">center</item>
        <item name="android:tint">@color/ink</item>
    </style>
</resources>
