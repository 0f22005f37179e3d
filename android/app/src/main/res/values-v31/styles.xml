<resources>

    <!-- Android 12 and later draw the launch screen from these attributes. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>

</resources>
