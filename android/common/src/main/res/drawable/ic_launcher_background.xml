<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:centerColor="#7D4B2D"
        android:endColor="#2E1B13"
        android:startColor="#CC8046" />
</shape>
