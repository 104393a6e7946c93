<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Tele-expertise</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.ts"></script>
  </body>
</html>
