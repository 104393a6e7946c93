<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tele-expertise</title>
    <link rel="stylesheet" href="./src/room.css" />
    <script type="module" src="./src/main.ts"></script>
  </head>
  <body></body>
</html>
