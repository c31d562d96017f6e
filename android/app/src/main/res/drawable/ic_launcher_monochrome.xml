<?xml version="1.0" encoding="utf-8"?>
<!-- A themed icon uses only the alpha channel, so the lines are cut out of the page. -->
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
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M30,19 h38 c5,3 -1,7 2,11 s3,6 0,10 s4,7 2,12 s-4,6 -1,10 s1,7 -1,9 s0,4 -1,6 H30 a6,6 0 0 1 -6,-6 V25 a6,6 0 0 1 6,-6 z M35,35 h23 a2,2 0 0 1 0,4 h-23 a2,2 0 0 1 0,-4 z M35,46 h23 a2,2 0 0 1 0,4 h-23 a2,2 0 0 1 0,-4 z M35,57 h13 a2,2 0 0 1 0,4 h-13 a2,2 0 0 1 0,-4 z" />
    </group>
</vector>
