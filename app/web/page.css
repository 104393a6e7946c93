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
