html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: grid;
  grid-auto-rows: minmax(0, 1fr);
  grid-auto-columns: minmax(0, 1fr);
  gap: 2px;
  background: #000;
  color: #fff;
  font:
    600 14px/19px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

@media (orientation: landscape) {
  body {
    grid-auto-flow: column;
  }
}

body[data-peer-count='3'] {
  grid-template: repeat(2, minmax(0, 1fr)) / repeat(2, minmax(0, 1fr));
}

[hidden] {
  display: none !important;
}

.tile {
  position: relative;
  display: grid;
  place-items: center;
  margin: 0;
  overflow: hidden;
  background: #0c111a;
}

/* The frame is never cropped: the sign that matters may be at its edge. */
.tile video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
  background: #000;
}

.tile:not(.has-video) video {
  opacity: 0;
}

.tile.mirrored video {
  transform: scaleX(-1);
}

.initials {
  display: grid;
  place-items: center;
  width: 3em;
  height: 3em;
  border-radius: 50%;
  background: #1b2d4d;
  font-size: clamp(16px, 9vmin, 40px);
}

figcaption {
  position: absolute;
  inset: auto 4px 4px;
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.name,
.status {
  padding: 2px 8px;
  border-radius: 4px;
  overflow-wrap: anywhere;
}

.name {
  background: #161d29;
}

.status {
  background: #3a2c0d;
  color: #f2c56b;
}

.self {
  order: 1;
}

:is([data-peer-count='1'], [data-peer-count='2']) .self {
  position: absolute;
  top: 8px;
  right: 8px;
  z-index: 1;
  width: clamp(96px, 26vmin, 200px);
  aspect-ratio: 1;
  border: 1px solid #2c3647;
  border-radius: 6px;
}

:is([data-peer-count='1'], [data-peer-count='2']) .self:not(.has-video),
.compact:not([data-peer-count='0']) .self,
.compact .name,
.self .initials {
  display: none;
}

.compact .status {
  font-size: 13px;
}
