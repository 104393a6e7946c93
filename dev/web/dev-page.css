:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: light-dark(#dfe4ec, #060910);
}
body {
  margin: 0;
}
main {
  display: flex;
  justify-content: center;
  gap: 24px;
  box-sizing: border-box;
  height: 100vh;
  padding: 16px;
}
h1,
h2 {
  margin: 0 0 8px;
  font-size: 17px;
}
select {
  font: inherit;
  padding: 4px;
  min-width: 0;
  flex: 1;
}
.phone {
  display: flex;
  flex: 0 0 400px;
  min-width: 0;
  flex-direction: column;
  gap: 8px;
  max-height: 900px;
}
.phone label {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}
.phone iframe {
  flex: 1;
  border: 5px solid #131b29;
  border-radius: 20px;
}
aside {
  flex: 0 1 380px;
  min-width: 240px;
  overflow-y: auto;
}
aside ol {
  margin: 0 0 16px;
  padding-left: 20px;
}
article {
  margin-bottom: 8px;
  padding: 8px 12px;
  border-radius: 6px;
  background: light-dark(#fff, #161d29);
  overflow-wrap: anywhere;
}
article p {
  margin: 4px 0 0;
  white-space: pre-wrap;
}
