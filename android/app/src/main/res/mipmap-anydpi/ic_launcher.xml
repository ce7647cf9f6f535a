<!-- Written by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="#0f7a72" android:pathData="M54,20A34,34 0,0 1,54 88A34,34 0,0 1,54 20Z" />
        <path android:fillColor="#f2f6f5" android:pathData="M52.8,41C48,37 42,36 35,37.2V64.2C42,63 48,64 52.8,68ZM55.2,41C57.4,39.2 59.8,38 62.5,37.3V51L65.2,48.4L67.9,51V36.7C69.5,36.7 71.2,36.9 73,37.2V64.2C66,63 60,64 55.2,68ZM30,41.5H32.6V67C41,65.3 48,66.4 54,71.8C60,66.4 67,65.3 75.4,67V41.5H78V70.6C69,68.6 63,69.4 58,73H50C45,69.4 39,68.6 30,70.6Z" />
    </group>
</vector>
