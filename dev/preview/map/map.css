.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  background: #e9eff5;
  user-select: none;
}

.map-layer {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.map-layer path {
  vector-effect: non-scaling-stroke;
}

.map-line {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-tap-area {
  stroke: transparent;
  pointer-events: stroke;
  cursor: pointer;
}

.map-marker {
  position: absolute;
  width: max-content;
}

.map-marker[role='button'] {
  cursor: pointer;
}

.map-marker:not([role='button']),
.map-marker:not([role='button']) * {
  pointer-events: none;
}
