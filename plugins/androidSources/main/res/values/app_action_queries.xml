<?xml version="1.0" encoding="utf-8"?>
<!-- Custom intents support only the en-US locale. -->
<resources>
  <string-array name="start_metronome_queries" translatable="false">
    <item>start (the)? metronome</item>
    <item>start (the)? metronome at $bpm (BPM)?</item>
  </string-array>
  <string-array name="stop_metronome_queries" translatable="false">
    <item>stop</item>
    <item>stop (the)? metronome</item>
  </string-array>
  <string-array name="open_preset_queries" translatable="false">
    <item>open (the)? preset $name</item>
  </string-array>
</resources>
