<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="112"
    android:viewportHeight="112">
    <group android:rotation="-25" android:translateX="56" android:translateY="56">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M-36.38,-34.3A41.25,41.25 0 0 1 -36.38,34.3A50,50 0 0 1 -36.38,-34.3Z M36.38,-34.3A41.25,41.25 0 0 0 36.38,34.3A50,50 0 0 0 36.38,-34.3Z M-32.3,-38.17A50,50 0 0 1 32.3,-38.17A46.75,46.75 0 0 0 32.3,38.17A50,50 0 0 1 -32.3,38.17A46.75,46.75 0 0 0 -32.3,-38.17Z" />
    </group>
</vector>
