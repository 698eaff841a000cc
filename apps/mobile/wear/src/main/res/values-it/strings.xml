<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="connecting">Connessione…</string>
  <string name="unreachable">Apri Traccia sul telefono e tienilo vicino.</string>
  <string name="version_mismatch">Aggiorna Traccia su telefono e orologio.</string>
</resources>
