<!-- The margin is what a launcher may crop. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="180" android:viewportHeight="180">
    <group android:translateX="42" android:translateY="45">
        <path android:pathData="M48,5L82,15v27c0,21 -17,35 -34,49C31,77 14,63 14,42V15Z"
            android:fillColor="@color/blue" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="5" />
        <path android:pathData="M28,26h40v12H28Z" android:fillColor="#FACC15" />
        <path android:pathData="M42,42h12v23l-6,6 -6,-6Z" android:fillColor="#FFFFFF" />
    </group>
</vector>
