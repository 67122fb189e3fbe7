<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/navy" />
    <foreground android:drawable="@drawable/logo" />
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="24%" />
    </monochrome>
</adaptive-icon>
