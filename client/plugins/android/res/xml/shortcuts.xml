<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="breathe"
    android:icon="@drawable/ic_shortcut_breathe"
    android:shortcutShortLabel="@string/shortcut_breathe">
    <intent android:action="android.intent.action.VIEW" android:data="morrow://breathe" />
  </shortcut>
</shortcuts>
