<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
    <path android:pathData="M48,5L82,15v27c0,21 -17,35 -34,49C31,77 14,63 14,42V15Z M28,26h40v12H28Z M42,42h12v23l-6,6 -6,-6Z"
        android:fillColor="#FFFFFF" android:fillType="evenOdd" />
</vector>
