<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- A debug build loads JavaScript and the models from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
