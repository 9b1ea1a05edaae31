<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#050816" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <path android:fillColor="#7DD3FC" android:fillAlpha="0.25" android:pathData="M9,24a15,15 0,1 0,30 0a15,15 0,1 0,-30 0" />
  <path android:fillColor="#7DD3FC" android:pathData="M14,24a10,10 0,1 0,20 0a10,10 0,1 0,-20 0" />
</vector>
