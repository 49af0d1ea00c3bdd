<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M29,57.7L33.5,56.9M41,55.5L44,54.9M64,51.1L67,50.5M74.5,49.1L79,48.3" android:strokeColor="#B45309" android:strokeWidth="4.5" android:strokeLineCap="round" />
    <path android:pathData="M34,73L74,33" android:strokeColor="#1F6FA8" android:strokeWidth="5.5" android:strokeLineCap="round" />
    <path android:pathData="M47,53a7,7 0 1,0 14,0a7,7 0 1,0 -14,0" android:strokeColor="#121212" android:strokeWidth="4" android:strokeLineCap="round" android:fillColor="#FFFFFF" />
</vector>
