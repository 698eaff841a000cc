* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* The backdrop that the system bars blend with. */
#root {
  isolation: isolate;
  background: #0e1114;
}

.system-bar {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 7% 0 9%;
  font:
    15px Inter_600SemiBold,
    sans-serif;
}

.status-bar::before {
  content: attr(data-time);
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.launch-message {
  margin: auto;
  padding: 32px;
  color: #f4f7fa;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  background: radial-gradient(circle at 35% 30%, #24364a, #11161c 70%);
}

.desktop iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #05070a;
  border-radius: 52px;
  background: #0e1114;
  box-shadow:
    0 0 0 1.5px #46515e,
    0 30px 80px #0009;
}

.desktop .panel {
  width: 380px;
  max-height: calc(100vh - 32px);
  border: 1px solid var(--outline);
  border-radius: 24px;
}

@media (min-width: 1240px) {
  .desktop .panel {
    width: 750px;
  }
}
