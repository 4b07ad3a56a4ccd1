<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M35,66a31,31 0 1,0 62,0a31,31 0 1,0 -62,0zM63,55a5,5 0 1,0 10,0a5,5 0 1,0 -10,0zM76,61a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
</vector>
