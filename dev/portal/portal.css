:root {
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
body {
  max-width: 1000px;
  margin: 0 auto;
  padding: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 32px;
  align-items: start;
}
form {
  display: grid;
  gap: 12px;
}
label {
  display: grid;
}
input,
select,
textarea,
button {
  min-width: 0;
  padding: 6px;
  font: inherit;
}
article {
  margin-bottom: 16px;
  padding: 0 16px 16px;
  border: 1px solid light-dark(#c5cdd9, #4e5a6c);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
[role='alert'] {
  color: light-dark(#b3211b, #ff9b92);
}
