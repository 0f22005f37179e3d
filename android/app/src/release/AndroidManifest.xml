<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Declared by react-native-blob-util. The release has no network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
