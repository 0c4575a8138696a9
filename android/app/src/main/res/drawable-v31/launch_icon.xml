<!-- The system scales this to 288dp, which leaves the mark at 96dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_mark"
    android:inset="33.33%" />
