<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the cursor, the selection and its handles. -->
        <item name="colorAccent">@color/primary</item>
        <!-- The default drawable adds an underline and padding to each TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:popupMenuStyle">@style/AppPopupMenu</item>
        <item name="android:textColorPrimary">@color/on_surface</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <!-- Applies until MainActivity.onCreate. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_theme</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

    <style name="AppPopupMenu" parent="android:Widget.Material.PopupMenu">
        <item name="android:popupBackground">@drawable/popup_menu_background</item>
    </style>

</resources>
