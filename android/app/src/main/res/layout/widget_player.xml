<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_ground"
    android:orientation="vertical"
    android:paddingHorizontal="14dp"
    android:paddingVertical="8dp"
    tools:ignore="UseAppTint">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <!-- No taller than the launcher's rows leave room for. -->
        <ImageView
            android:id="@+id/cover"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:adjustViewBounds="true"
            android:background="@drawable/widget_cover"
            android:clipToOutline="true"
            android:importantForAccessibility="no"
            android:maxWidth="96dp"
            android:maxHeight="96dp"
            android:src="@drawable/widget_no_cover"
            tools:targetApi="31" />

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginStart="12dp"
            android:layout_weight="1"
            android:orientation="vertical">

            <TextView
                android:id="@+id/title"
                style="@style/RemoteText.Title" />

            <TextView
                android:id="@+id/caption"
                style="@style/RemoteText.Caption"
                android:text="@string/widget_never_opened" />
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        android:id="@+id/controls"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layoutDirection="ltr"
        android:orientation="horizontal"
        android:visibility="gone">

        <ImageButton
            android:id="@+id/like"
            style="@style/RemoteButton"
            android:layout_weight="1"
            android:contentDescription="@string/control_like"
            android:src="@drawable/ic_like"
            android:tint="@color/accent" />

        <ImageButton
            android:id="@+id/toggle"
            style="@style/RemoteButton"
            android:layout_weight="1"
            android:contentDescription="@string/control_play"
            android:src="@drawable/ic_play" />

        <ImageButton
            android:id="@+id/next"
            style="@style/RemoteButton"
            android:layout_weight="1"
            android:contentDescription="@string/control_next"
            android:src="@drawable/ic_next" />

        <ImageButton
            android:id="@+id/wave"
            style="@style/RemoteButton"
            android:layout_weight="1"
            android:contentDescription="@string/control_wave"
            android:src="@drawable/ic_wave"
            android:tint="@color/accent" />
    </LinearLayout>

    <Button
        android:id="@+id/first_wave"
        style="@style/RemoteText.Title.WaveButton"
        android:layout_marginBottom="6dp" />
</LinearLayout>
