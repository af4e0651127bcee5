<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="384"
    android:viewportHeight="384">
    <group
        android:translateX="-64"
        android:translateY="-64">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M296 104v222a92 92 0 1 1-22-59.7V104a11 11 0 0 1 22 0zM203 256a71 71 0 1 0 0 142a71 71 0 1 0 0-142zM202 266a62 62 0 1 0 0 124a62 62 0 1 0 0-124zM199 286a45 45 0 1 0 0 90a45 45 0 1 0 0-90zM198 296a36 36 0 1 0 0 72a36 36 0 1 0 0-72zM195 316a19 19 0 1 0 0 38a19 19 0 1 0 0-38zM195 325a10 10 0 1 0 0 20a10 10 0 1 0 0-20z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M308 104c66 2 112 56 84 148c-50-12-84-44-84-110c20 14 42 38 60 70c-8-38-30-68-60-90z" />
    </group>
</vector>
