<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/tinted" />
    <corners android:radius="10dp" />
</shape>
