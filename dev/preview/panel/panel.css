.panel {
  --surface: #181c21;
  --control: #222830;
  --outline: #2a3038;
  --muted: #98a3b0;
  --primary: #55b1ff;

  box-sizing: border-box;
  padding: 20px 16px;
  overflow-y: auto;
  background: #0e1114;
  color: #f4f7fa;
  color-scheme: dark;
  font:
    13px/1.4 Inter_400Regular,
    sans-serif;
}

.panel h1 {
  margin: 0 4px 12px;
  font-size: 20px;
}

.panel h2 {
  margin: 0;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel-sections {
  columns: 340px;
  column-gap: 12px;
}

.panel h1 span,
.panel .row > span,
.panel p {
  margin: 0;
  color: var(--muted);
  font-weight: 400;
  overflow-wrap: anywhere;
}

.panel p.next-step {
  margin: 0 4px 12px;
  color: var(--primary);
  font-weight: 600;
}

.panel p[role='alert'] {
  position: sticky;
  top: 0;
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 12px;
  background: #3a1a19;
  color: #ffb4ae;
}

.panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}

.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 26px;
  color: inherit;
  font-variant-numeric: tabular-nums;
}

.panel details .row:not(summary) {
  margin-top: 6px;
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel .buttons > * {
  flex: 1 0 72px;
  min-width: 0;
}

.panel :where(button, select, .file-button) {
  padding: 8px 4px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font:
    13px/1.4 Inter_600SemiBold,
    sans-serif;
  text-align: center;
  cursor: pointer;
}

.panel button[aria-pressed='true'] {
  background: #15273a;
  color: var(--primary);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.panel .primary {
  background: var(--primary);
  color: #04121f;
}

.panel button:disabled {
  opacity: 0.4;
  cursor: default;
}

.panel .file-button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.panel progress {
  accent-color: var(--primary);
  width: 100%;
}

.panel summary {
  cursor: pointer;
}

.panel strong {
  color: var(--primary);
  font-size: 15px;
}

.panel .mail-text {
  white-space: pre-wrap;
}

.panel .notification {
  padding: 10px 12px;
  text-align: left;
}

.panel-drawer .panel {
  position: fixed;
  inset: 0;
  z-index: 100001;
  padding-top: 48px;
}

.panel-toggle {
  position: fixed;
  inset: 11px calc(50% - 50px) auto;
  z-index: 100002;
  width: 100px;
  height: 28px;
  padding: 0;
  border: 1px solid #2a3038;
  border-radius: 14px;
  background: #000;
  color: #98a3b0;
  font:
    600 10px system-ui,
    sans-serif;
  cursor: pointer;
}

.panel-toggle::before {
  content: 'Controls';
}

.panel-toggle[aria-expanded='true']::before {
  content: 'Close';
}

@media (max-height: 700px) {
  .panel-toggle {
    top: 2px;
    height: 16px;
  }
}

.panel input[role='switch'] {
  flex: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat #46515e;
  appearance: none;
  cursor: pointer;
}

.panel input[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}
