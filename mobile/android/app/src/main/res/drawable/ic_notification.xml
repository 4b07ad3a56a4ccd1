<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M5,36a31,31 0 1,0 62,0a31,31 0 1,0 -62,0zM33,25a5,5 0 1,0 10,0a5,5 0 1,0 -10,0zM46,31a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
</vector>
