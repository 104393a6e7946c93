#stage {
  position: relative;
  overflow: hidden;
  outline: none;
  cursor: crosshair;
  text-shadow:
    0 0 2px #000,
    0 0 2px #000,
    0 0 4px #000;
  touch-action: none;
}

#image,
#annotations,
#tags p,
.marker {
  position: absolute;
}

#tags p {
  max-width: 46%;
  padding: 8px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

#study-tags,
#window-tags {
  right: 0;
  text-align: right;
}

#frame-tags,
#window-tags {
  bottom: 0;
}

.marker {
  padding: 0 4px;
  border-radius: 4px;
  background: #000b;
  font-size: 1rem;
}

#top-marker,
#bottom-marker {
  left: 50%;
  transform: translateX(-50%);
}

#left-marker,
#right-marker {
  top: 50%;
  transform: translateY(-50%);
}

#top-marker {
  top: 6px;
}

#bottom-marker {
  bottom: 6px;
}

#left-marker {
  left: 4px;
}

#right-marker {
  right: 4px;
}

#annotations {
  width: 100%;
  height: 100%;
  fill: none;
  stroke: var(--warning);
  stroke-width: 2;
}

#annotations g {
  filter: drop-shadow(0 0 1px #000);
}

#annotations text {
  fill: var(--warning);
  stroke: #000;
  stroke-linejoin: round;
  stroke-width: 5;
  paint-order: stroke;
  font-size: 1.0625rem;
  font-weight: 700;
  text-anchor: middle;
}

#notices {
  z-index: 1;
  display: grid;
  place-self: start center;
  justify-items: center;
  gap: 4px;
  margin: 48px 16px 0;
  pointer-events: none;
}

#notices p:not(:empty) {
  padding: 4px 12px;
  border-radius: 6px;
  background: var(--surface);
  font-weight: 600;
  text-align: center;
  white-space: pre-line;
}

#notices #warnings {
  background: var(--warning-surface);
  color: var(--warning);
}

#stage-actions {
  z-index: 1;
  display: grid;
  place-self: end;
  gap: 8px;
  margin: 0 8px 52px;
}

#stage-actions button {
  padding: 0 12px;
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--accent);
}
