<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path
        android:fillColor="@color/brand"
        android:pathData="M20,0h32a20,20 0,0 1,20 20v32a20,20 0,0 1,-20 20h-32a20,20 0,0 1,-20 -20v-32a20,20 0,0 1,20 -20z" />
    <group
        android:translateX="12"
        android:translateY="12">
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
