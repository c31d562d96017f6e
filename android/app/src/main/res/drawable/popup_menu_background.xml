<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/surface" />
    <stroke android:width="1dp" android:color="@color/outline_variant" />
    <corners android:radius="14dp" />
    <padding android:top="8dp" android:bottom="8dp" />
</shape>
