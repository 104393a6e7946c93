<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tele-expertise: development</title>
    <link rel="icon" href="../../app/web/icon.svg" />
    <link rel="stylesheet" href="./dev-page.css" />
  </head>
  <body>
    <script type="module" src="./dev-page.tsx"></script>
  </body>
</html>
