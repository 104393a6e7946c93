/* The dark theme of the app's tokens. */
:root {
  --surface: #161d29;
  --divider: #2c3647;
  --border: #78859a;
  --text: #e9edf4;
  --muted: #a7b2c3;
  --accent: #93b8fa;
  --accent-surface: #1b2d4d;
  --on-accent: #0a1a36;
  --warning: #f2c56b;
  --warning-surface: #3a2c0d;

  height: 100%;
  background: #000;
  color: var(--text);
  color-scheme: dark;
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

/* On iOS this makes rem follow the user's text size. */
@supports (-webkit-touch-callout: none) {
  :root {
    font: -apple-system-body;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: grid;
  grid-template:
    'stage' minmax(0, 1fr)
    'series'
    'slices'
    'presets'
    'toolbar' / minmax(0, 1fr);
  height: 100%;
  overflow: hidden;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.35;
  touch-action: pan-x pan-y;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
  -webkit-touch-callout: none;
}

#stage,
#notices,
#stage-actions {
  grid-area: stage;
}

#series-list {
  grid-area: series;
}

#slices {
  grid-area: slices;
}

#presets {
  grid-area: presets;
}

#toolbar {
  grid-area: toolbar;
}

#series-list,
#slices,
#presets,
#toolbar {
  display: flex;
  background: var(--surface);
}

/* A desk. */
@media (min-width: 900px) and (min-height: 480px) {
  body {
    grid-template:
      'series stage stage' minmax(0, 1fr)
      'series slices slices'
      'series presets toolbar' / auto minmax(0, 1fr) 28rem;
  }

  #series-list {
    flex-direction: column;
  }
}

/* A phone on its side. */
@media (orientation: landscape) and (max-height: 479px) {
  body {
    grid-template:
      'series stage toolbar'
      'series stage presets' minmax(0, 1fr)
      'series stage slices' / auto minmax(0, 1fr) 16rem;
  }

  #series-list {
    flex-direction: column;
  }

  #presets,
  #toolbar {
    --tool-width: 25%;

    flex-wrap: wrap;
    align-content: start;
  }
}
