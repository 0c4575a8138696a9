<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group
        android:translateX="-2"
        android:translateY="-2">
        <path
            android:pathData="M24,42V11M24,35c0,-7 -13,-4 -13,-15M24,35c0,-7 13,-4 13,-15"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19,9a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM6,18a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM32,18a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
    </group>
</vector>
