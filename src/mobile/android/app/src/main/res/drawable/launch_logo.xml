<!-- Written by npm run generate:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp" android:height="96dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <path android:fillColor="#ffffff" android:pathData="M24 0h48a24 24 0 0 1 24 24v48a24 24 0 0 1 -24 24h-48a24 24 0 0 1 -24 -24v-48a24 24 0 0 1 24 -24z" />
    <group android:translateX="18" android:translateY="18" android:scaleX="2.5" android:scaleY="2.5">
        <path android:pathData="M20 10c0 4.993-5.539 10.193-7.399 11.799a1 1 0 0 1-1.202 0C9.539 20.193 4 14.993 4 10a8 8 0 0 1 16 0M12 7v6M9 10h6"
            android:strokeColor="#2563eb" android:strokeWidth="2"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
