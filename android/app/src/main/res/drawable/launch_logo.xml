<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from scripts/icons/logo.ts by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/accent"
        android:pathData="M31.5 51V66a4 4 0 0 0 8 0V51ZM54.8 48.1a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0 -6.4 0ZM64.5 59.1a2.7 2.7 0 1 0 5.4 0a2.7 2.7 0 1 0 -5.4 0ZM66.6 48.7a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0 -4.2 0ZM54.0 59.1a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM59.8 63.9a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0ZM60.7 54.7a1.4 1.4 0 1 0 2.8 0a1.4 1.4 0 1 0 -2.8 0ZM71.6 54.4a1.3 1.3 0 1 0 2.6 0a1.3 1.3 0 1 0 -2.6 0ZM62.9 43.8a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0 -2.4 0ZM51.4 53.5a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0 -2.4 0ZM66.2 53.5a0.8 0.8 0 1 0 1.6 0a0.8 0.8 0 1 0 -1.6 0Z" />
    <path
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="2.4"
        android:pathData="M29.8 38H41.2M31.5 38V66a4 4 0 0 0 8 0V38M46.8 54.0a16 16 0 1 0 32 0a16 16 0 1 0 -32 0Z" />
</vector>
