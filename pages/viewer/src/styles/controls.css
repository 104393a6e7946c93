button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: 6px;
  background: none;
  color: var(--muted);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

:disabled {
  opacity: 0.4;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}

button[aria-pressed='true'] {
  background: var(--accent-surface);
  box-shadow: inset 0 0 0 1px var(--accent);
  color: var(--accent);
}

#slices {
  position: relative;
  align-items: center;
  gap: 8px;
  padding: 4px 16px 0;
}

#slider {
  flex: 1;
  min-width: 0;
  height: 44px;
  appearance: none;
  background: linear-gradient(var(--border), var(--border)) center / 100% 4px no-repeat;
  cursor: pointer;
  touch-action: none;
}

/* The transparent border makes the thumb a 44 px target. */
#slider::-webkit-slider-thumb {
  width: 44px;
  height: 44px;
  appearance: none;
  border: 9px solid transparent;
  border-radius: 50%;
  background: var(--accent) padding-box;
  box-shadow: none;
}

#slider::-moz-range-thumb {
  width: 26px;
  height: 26px;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
}

#counter {
  min-width: 10ch;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: right;
}

/* Previews fill the bar in grey, then all the bytes fill it in blue. */
#progress {
  position: absolute;
  inset: 0 0 auto;
  height: 3px;
  background: linear-gradient(
    to right,
    var(--accent) calc(var(--total) * 100%),
    var(--border) 0 calc(var(--previews) * 100%),
    var(--divider) 0
  );
}

#progress[aria-valuenow='100'] {
  opacity: 0;
  transition: opacity 0.4s 0.6s;
}

#series-list,
#presets,
#toolbar {
  overflow: auto;
  padding: 4px;
  scrollbar-width: thin;
}

#presets {
  align-items: center;
}

/* All seven fit across 360 px: nothing would show that the row scrolls. */
#presets button {
  flex: 1 0 min-content;
  padding: 0 2px;
  font-size: 0.75rem;
}

#toolbar button {
  display: grid;
  flex: 1 0 var(--tool-width, auto);
  place-content: center;
  justify-items: center;
  gap: 2px;
  padding: 6px 2px;
  font-size: 0.6875rem;
}

#toolbar svg {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

#toolbar [aria-pressed='true']:not(.toggle) {
  background: var(--accent);
  color: var(--on-accent);
}

#toolbar .toggle {
  background: none;
  box-shadow: none;
}

#toolbar .toggle[aria-pressed='true'] span {
  text-decoration: underline 2px;
  text-underline-offset: 4px;
}

#series-list button {
  display: grid;
  flex: none;
  grid-template: auto auto / 64px minmax(0, 1fr);
  gap: 0 8px;
  max-width: 13rem;
  padding: 6px 12px 6px 6px;
  text-align: left;
}

#series-list canvas {
  grid-row: span 2;
  width: 64px;
  height: 64px;
  border-radius: 4px;
  background: #000;
  object-fit: contain;
}

#series-list strong {
  align-self: end;
  color: var(--text);
  font-weight: inherit;
  overflow-wrap: anywhere;
}

#series-list small {
  font-size: inherit;
  font-weight: 400;
  white-space: pre-line;
}
