<?xml version="1.0" encoding="utf-8"?>
<!-- The page of assets/logo.svg, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="20.4">
        <path
            android:fillColor="#FFFDF9"
            android:pathData="M30,19 h38 c5,3 -1,7 2,11 s3,6 0,10 s4,7 2,12 s-4,6 -1,10 s1,7 -1,9 s0,4 -1,6 H30 a6,6 0 0 1 -6,-6 V25 a6,6 0 0 1 6,-6 z" />
        <path
            android:pathData="M35,37 h23 M35,48 h23 M35,59 h13"
            android:strokeColor="#251400"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
