<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name" translatable="false">Traccia</string>
  <string name="connecting">Connecting…</string>
  <string name="unreachable">Open Traccia on your phone and keep it nearby.</string>
  <string name="version_mismatch">Update Traccia on your phone and watch.</string>
</resources>
