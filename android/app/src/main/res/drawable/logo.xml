<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#F59423"
        android:pathData="M22,0 h52 a22,22 0 0 1 22,22 v52 a22,22 0 0 1 -22,22 h-52 a22,22 0 0 1 -22,-22 v-52 a22,22 0 0 1 22,-22 z" />
    <path
        android:fillColor="#FFFDF9"
        android:pathData="M30,19 h38 c5,3 -1,7 2,11 s3,6 0,10 s4,7 2,12 s-4,6 -1,10 s1,7 -1,9 s0,4 -1,6 H30 a6,6 0 0 1 -6,-6 V25 a6,6 0 0 1 6,-6 z" />
    <path
        android:pathData="M35,37 h23 M35,48 h23 M35,59 h13"
        android:strokeColor="#251400"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
</vector>
