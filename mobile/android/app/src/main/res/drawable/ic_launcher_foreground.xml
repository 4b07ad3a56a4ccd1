<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path
        android:fillColor="@color/ball"
        android:strokeColor="@color/ball_edge"
        android:strokeWidth="2"
        android:pathData="M29,60a31,31 0 1,0 62,0a31,31 0 1,0 -62,0z" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M57,49a5,5 0 1,0 10,0a5,5 0 1,0 -10,0zM70,55a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
</vector>
