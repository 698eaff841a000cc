.watch-layout {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
}

.watch {
  display: flex;
  flex-direction: column;
  gap: 4px;
  width: 168px;
  height: 196px;
  padding: 12px 10px 10px;
  border: 4px solid #46515e;
  border-radius: 42px;
  background: #000;
  font-size: 15px;
  text-align: center;
}

.watch-status {
  font:
    13px Inter_600SemiBold,
    sans-serif;
}

.watch-status::before {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 5px;
  border-radius: 4px;
  background: #ffb547;
  content: '';
}

.watch-status[data-status='idle']::before {
  background: var(--primary);
}

.watch-status[data-status='recording']::before {
  background: #ff6b61;
}

.watch-status[data-status='stopped']::before {
  background: #3fd07a;
}

.watch-content {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
}

.watch-status[data-status='warning'] + .watch-content {
  opacity: 0.75;
}

.watch-figures {
  display: flex;
  align-self: stretch;
  justify-content: space-between;
  padding: 0 4px;
}

.watch-figure {
  font-family: BarlowSemiCondensed_600SemiBold, sans-serif;
  font-variant-numeric: tabular-nums;
  line-height: 1;
  word-spacing: -0.15em;
}

.watch-figure small {
  color: var(--muted);
  font:
    12px Inter_400Regular,
    sans-serif;
}

.watch-controls {
  display: flex;
  gap: 5px;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel .watch button {
  height: 52px;
  border-radius: 26px;
  font-size: 18px;
}

.watch-controls .primary {
  flex: 1;
}

.panel .watch-stop {
  width: 52px;
  background: linear-gradient(#ff6b61, #ff6b61) center / 16px 16px no-repeat var(--control);
}

.panel .watch-destructive {
  color: #ff6b61;
}
