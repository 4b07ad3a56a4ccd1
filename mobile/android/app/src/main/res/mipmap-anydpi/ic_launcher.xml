<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <path
        android:fillColor="@color/ball"
        android:strokeColor="@color/ball_edge"
        android:strokeWidth="2"
        android:pathData="M3,34a31,31 0 1,0 62,0a31,31 0 1,0 -62,0z" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M31,23a5,5 0 1,0 10,0a5,5 0 1,0 -10,0zM44,29a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
</vector>
