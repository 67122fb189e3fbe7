.map,
.map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.map .leaflet-container {
  background: var(--ground);
  font-family: var(--font);
  outline-offset: -2px;
}

/*
 * `will-change` saves a repaint in each frame of a pan. Chromium still reassigns the whole page to
 * compositor layers, unless the transform has an animation. This one stays paused before its start.
 */
.map .leaflet-map-pane {
  will-change: transform;
  animation: map-pan-hint 1s 1s paused;
  /* An inherited cursor would restyle every marker when a drag starts or ends. */
  cursor: grab;
}

@keyframes map-pan-hint {
  to {
    transform: none;
  }
}

/* A box under all markers lets the browser merge them into one compositor layer. */
.map .leaflet-marker-pane::before {
  content: '';
  position: absolute;
  inset: -20000px;
}

/* During a drag, hit testing stops at this overlay instead of visiting every marker. */
.leaflet-dragging .map::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  cursor: grabbing;
}

/* Leaflet hides the seams of scaled tiles by blending. An overlap of one pixel is faster. */
.map .leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}

.map-fractional img.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
}

/* A filter on each tile runs once. On their container it would run in every frame. */
.map-dark img.leaflet-tile {
  filter: invert(1) hue-rotate(180deg) brightness(0.9) saturate(0.5);
}

.map-marker {
  position: absolute;
  display: flex;
  /* Hit testing skips the contents of a clipped marker. */
  contain: strict;
  user-select: none;
  /* Its transparent corners must not take clicks from the markers beneath. */
  pointer-events: none;
}

.map-marker > * {
  pointer-events: auto;
}

.map-marker[role='button'] {
  cursor: pointer;
}

/* Leaflet raises every svg in its panes. */
.map .map-marker svg {
  z-index: auto;
}

.map .leaflet-bottom {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 2px 6px;
  right: 76px;
  bottom: calc(var(--covered-bottom) + 6px);
  left: 12px;
}

.map .leaflet-bottom .leaflet-control {
  margin: 0;
}

.map .leaflet-container .leaflet-control-attribution,
.map .leaflet-control-scale-line,
.map-hint {
  background: color-mix(in srgb, var(--card) 85%, transparent);
  color: var(--muted);
  font-size: 10px;
  text-shadow: none;
}

.map .leaflet-control-attribution {
  border-radius: 4px;
}

.map .leaflet-control-scale-line {
  border-color: var(--muted);
  border-width: 0 1px 1px;
  padding: 1px 4px;
}

.map-hint {
  position: absolute;
  z-index: 1000;
  bottom: calc(var(--covered-bottom) + 32px);
  left: 12px;
  max-width: calc(100% - 116px);
  margin: 0;
  padding: 4px 8px;
  border-radius: 8px;
  font-size: 12px;
  line-height: 16px;
  pointer-events: none;
}
