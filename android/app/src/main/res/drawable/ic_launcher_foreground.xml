<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="30">
        <path
            android:pathData="M24,42V11M24,35c0,-7 -13,-4 -13,-15M24,35c0,-7 13,-4 13,-15"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="@color/accent"
            android:pathData="M19,9a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM6,18a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM32,18a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
    </group>
</vector>
