<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:pathData="M13.5 33a13 13 0 1 1 21 0" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" />
        <path android:pathData="M24 26l5.5 -6.5" android:strokeColor="#60A5FA" android:strokeWidth="3.5" android:strokeLineCap="round" />
        <path android:pathData="M20.5 26a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0" android:fillColor="#60A5FA" />
    </group>
</vector>
