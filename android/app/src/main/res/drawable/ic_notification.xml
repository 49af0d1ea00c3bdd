<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:pathData="M2,14L6,13.2M18,10.8L22,10M4,20L9.5,14.5M14.5,9.5L20,4M8.5,12a3.5,3.5 0 1,0 7,0a3.5,3.5 0 1,0 -7,0" android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round" />
</vector>
