<?xml version="1.0" encoding="utf-8"?>
<!-- The arrows of branding/mark.svg, centred in the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="78"
    android:viewportHeight="78">
    <group android:translateX="15" android:translateY="15">
        <path
            android:pathData="M12 18h23l-7-7M36 30H13l7 7"
            android:strokeColor="#0B0C0F"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.4" />
    </group>
</vector>
