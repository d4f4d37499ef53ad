<?xml version="1.0" encoding="utf-8"?>
<shortcuts
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">
  <capability
    android:name="custom.actions.intent.START_METRONOME"
    app:queryPatterns="@array/start_metronome_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="kizami://start{?bpm}" />
      <parameter android:name="bpm" android:key="bpm" android:mimeType="https://schema.org/Number" />
    </intent>
  </capability>

  <capability
    android:name="custom.actions.intent.STOP_METRONOME"
    app:queryPatterns="@array/stop_metronome_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="kizami://stop" />
    </intent>
  </capability>

  <capability
    android:name="custom.actions.intent.OPEN_PRESET"
    app:queryPatterns="@array/open_preset_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="kizami://preset{?name}" />
      <parameter android:name="name" android:key="name" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>
</shortcuts>
