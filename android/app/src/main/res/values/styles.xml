<resources>

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">false</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:datePickerDialogTheme">@style/PickerDialogTheme</item>
        <item name="android:timePickerDialogTheme">@style/PickerDialogTheme</item>
        <item name="colorAccent">@color/mint</item>
    </style>

    <style name="PickerDialogTheme" parent="Theme.AppCompat.Dialog">
        <item name="android:colorBackground">@color/raised</item>
        <item name="android:colorBackgroundFloating">@color/raised</item>
        <item name="colorBackgroundFloating">@color/raised</item>
        <item name="colorAccent">@color/mint</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/page</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

</resources>
