<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg. They fit the 66 dp circle that no launcher mask clips. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33,44V37a4,4 0 0 1 4,-4H44M64,33H71a4,4 0 0 1 4,4V44M75,64V71a4,4 0 0 1 -4,4H64M44,75H37a4,4 0 0 1 -4,-4V64"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
    <path
        android:pathData="M54,43a11,11 0 0 1 0,22a11,11 0 0 1 0,-22Z"
        android:strokeColor="@color/lens"
        android:strokeWidth="3.2" />
    <path
        android:pathData="M48.2,52.45a6,6 0 0 1 4.25,-4.25"
        android:strokeColor="@color/lens"
        android:strokeLineCap="round"
        android:strokeWidth="1.8" />
</vector>
