<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="210"
    android:viewportHeight="210">
    <group android:rotation="-25" android:translateX="105" android:translateY="105">
        <path
            android:fillColor="#E2F23C"
            android:pathData="M-36.38,-34.3A41.25,41.25 0 0 1 -36.38,34.3A50,50 0 0 1 -36.38,-34.3Z M36.38,-34.3A41.25,41.25 0 0 0 36.38,34.3A50,50 0 0 0 36.38,-34.3Z M-32.3,-38.17A50,50 0 0 1 32.3,-38.17A46.75,46.75 0 0 0 32.3,38.17A50,50 0 0 1 -32.3,38.17A46.75,46.75 0 0 0 -32.3,-38.17Z" />
    </group>
</vector>
