<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/accent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/surface</item>
  </style>
  <style name="Theme.App.SplashScreen" parent="Theme.SplashScreen">
    <item name="postSplashScreenTheme">@style/AppTheme</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/splashscreen_logo</item>
    <item name="windowSplashScreenBackground">@color/surface</item>
    <item name="android:windowSplashScreenBehavior" tools:targetApi="33">icon_preferred</item>
  </style>
</resources>
