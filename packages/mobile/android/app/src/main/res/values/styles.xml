<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- The app's text fields draw their own border. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/mark_background</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
