<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@android:color/black"
    android:fillViewport="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:paddingTop="24dp"
        android:paddingBottom="12dp">

        <TextView
            android:id="@+id/title"
            style="@style/RemoteText.Title"
            android:layout_marginHorizontal="28dp"
            android:gravity="center" />

        <TextView
            android:id="@+id/caption"
            style="@style/RemoteText.Caption"
            android:layout_marginHorizontal="20dp"
            android:gravity="center"
            android:text="@string/connecting" />

        <LinearLayout
            android:id="@+id/controls"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginTop="4dp"
            android:gravity="center_vertical"
            android:layoutDirection="ltr"
            android:orientation="horizontal"
            android:visibility="gone">

            <ImageButton
                android:id="@+id/like"
                style="@style/RemoteButton"
                android:contentDescription="@string/control_like"
                android:src="@drawable/ic_like"
                android:tint="@color/accent" />

            <FrameLayout
                android:layout_width="64dp"
                android:layout_height="64dp"
                android:layout_marginHorizontal="4dp">

                <ImageView
                    android:id="@+id/cover"
                    android:layout_width="54dp"
                    android:layout_height="54dp"
                    android:layout_gravity="center"
                    android:background="@drawable/disc"
                    android:importantForAccessibility="no"
                    android:scaleType="centerCrop"
                    android:tint="@color/cover_shade"
                    android:tintMode="src_atop" />

                <ProgressBar
                    android:id="@+id/ring"
                    style="@android:style/Widget.ProgressBar.Horizontal"
                    android:layout_width="match_parent"
                    android:layout_height="match_parent"
                    android:importantForAccessibility="no"
                    android:max="1000"
                    android:progressDrawable="@drawable/ring" />

                <ImageButton
                    android:id="@+id/toggle"
                    style="@style/RemoteButton"
                    android:layout_width="match_parent"
                    android:layout_height="match_parent"
                    android:contentDescription="@string/control_play"
                    android:src="@drawable/ic_play" />
            </FrameLayout>

            <ImageButton
                android:id="@+id/next"
                style="@style/RemoteButton"
                android:contentDescription="@string/control_next"
                android:src="@drawable/ic_next" />
        </LinearLayout>

        <LinearLayout
            android:id="@+id/volume_row"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:gravity="center_vertical"
            android:orientation="horizontal"
            android:visibility="gone">

            <ImageButton
                android:id="@+id/quieter"
                style="@style/RemoteButton"
                android:contentDescription="@string/quieter"
                android:src="@drawable/ic_quieter" />

            <ProgressBar
                android:id="@+id/volume"
                style="@android:style/Widget.Material.ProgressBar.Horizontal"
                android:layout_width="36dp"
                android:layout_height="wrap_content"
                android:contentDescription="@string/volume"
                android:progressTint="@color/accent" />

            <ImageButton
                android:id="@+id/louder"
                style="@style/RemoteButton"
                android:contentDescription="@string/louder"
                android:src="@drawable/ic_louder" />
        </LinearLayout>

        <Button
            android:id="@+id/first_wave"
            style="@style/RemoteText.Title.WaveButton"
            android:layout_marginHorizontal="28dp"
            android:layout_marginTop="10dp" />
    </LinearLayout>
</ScrollView>
