<!-- The shapes of app/web/icon.svg, inside the 66 dp circle that no launcher masks. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#FFFFFFFF"
            android:fillType="evenOdd"
            android:pathData="M17,14h30a6,6 0,0 1,6 6v19a6,6 0,0 1,-6 6H31l-10,9v-9h-4a6,6 0,0 1,-6 -6V20a6,6 0,0 1,6 -6zM29,20.5h6v6h6v6h-6v6h-6v-6h-6v-6h6z" />
    </group>
</vector>
