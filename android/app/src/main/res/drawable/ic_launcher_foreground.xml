<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="30">
        <path
            android:pathData="M3,8V6a3,3 0,0 1,3 -3h2M16,3h2a3,3 0,0 1,3 3v2M21,16v2a3,3 0,0 1,-3 3h-2M8,21H6a3,3 0,0 1,-3 -3v-2M7.5,12.5l3,3l6.5,-7"
            android:strokeColor="#FF000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
