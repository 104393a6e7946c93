html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Inside the control, because rows run edge to edge and would clip a ring around them. */
:focus-visible {
  outline-offset: -2px;
}

/* Translucent layers, which suit every button colour in both themes. */
@media (hover: hover) {
  :is([role='button'], [role='radio'], [role='tab']):hover:not([aria-disabled='true']) {
    background-image: linear-gradient(rgb(128 140 160 / 12%) 0 0);
  }
}

[role='button']:active:not([aria-disabled='true']) {
  background-image: linear-gradient(rgb(128 140 160 / 24%) 0 0);
}

/*
 * React Navigation hides an inactive screen with `display: none`. A virtualised list in it then
 * measures each row as empty, and renders them all. This hides the screen and keeps its layout.
 */
@supports (content-visibility: hidden) {
  #root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
    /* A preloaded screen follows the visible one in the document. */
    z-index: -1;
  }
}
