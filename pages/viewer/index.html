<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Image viewer</title>
    <script type="module" src="./src/main.ts"></script>
  </head>
  <body hidden>
    <div id="stage" role="group" tabindex="-1">
      <canvas id="image" aria-hidden="true" hidden></canvas>
      <div id="tags">
        <p id="series-tags"></p>
        <p id="study-tags"></p>
        <p id="frame-tags"></p>
        <p id="window-tags"></p>
      </div>
      <b id="top-marker" class="marker"></b>
      <b id="right-marker" class="marker"></b>
      <b id="bottom-marker" class="marker"></b>
      <b id="left-marker" class="marker"></b>
      <svg id="annotations">
        <marker id="handle" markerUnits="userSpaceOnUse" overflow="visible">
          <circle r="7" />
        </marker>
        <g id="measurement" hidden>
          <line marker-start="url(#handle)" marker-end="url(#handle)" />
          <text />
        </g>
        <g id="probe" hidden>
          <circle r="7" />
          <text />
        </g>
      </svg>
    </div>
    <div id="notices">
      <p id="status" role="status"></p>
      <p id="warnings"></p>
    </div>
    <div id="stage-actions">
      <button id="clear-length" hidden></button>
      <button id="reset-zoom" hidden></button>
    </div>

    <div id="series-list" role="group" hidden></div>
    <template id="series-entry">
      <button><canvas aria-hidden="true"></canvas><strong></strong><small></small></button>
    </template>

    <div id="slices">
      <div id="progress" role="progressbar"></div>
      <input id="slider" type="range" min="1" />
      <span id="counter"></span>
    </div>
    <div id="presets" role="group"></div>
    <div id="toolbar" role="group">
      <button id="browse-tool">
        <svg viewBox="0 0 24 24"><path d="M12 3v18M8 7l4-4 4 4M8 17l4 4 4-4" /></svg><span></span>
      </button>
      <button id="window-tool">
        <svg viewBox="0 0 24 24">
          <circle cx="12" cy="12" r="9" />
          <path d="M12 3a9 9 0 0 1 0 18z" fill="currentColor" /></svg
        ><span></span>
      </button>
      <button id="length-tool">
        <svg viewBox="0 0 24 24"><path d="M2 16 16 2l6 6L8 22zM6 12l2 2M9 9l3 3M12 6l2 2" /></svg
        ><span></span>
      </button>
      <button id="probe-tool">
        <svg viewBox="0 0 24 24">
          <circle cx="12" cy="12" r="7" />
          <path d="M12 2v6M12 16v6M2 12h6M16 12h6" /></svg
        ><span></span>
      </button>
      <button id="tags-toggle" class="toggle">
        <svg viewBox="0 0 24 24">
          <circle cx="12" cy="12" r="9" />
          <path d="M12 11v6M12 7.5v.1" /></svg
        ><span></span>
      </button>
      <button id="series-toggle" class="toggle">
        <svg viewBox="0 0 24 24">
          <path d="M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM14 14h7v7h-7z" /></svg
        ><span></span>
      </button>
      <button id="pin" hidden>
        <svg viewBox="0 0 24 24"><path d="M12 16v6M7 3h10M9 3v7l-4 6h14l-4-6V3" /></svg
        ><span></span>
      </button>
    </div>
  </body>
</html>
