<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-in city–hospital portal</title>
    <link rel="icon" href="../../app/web/icon.svg" />
    <link rel="stylesheet" href="./portal.css" />
  </head>
  <body>
    <script type="module" src="./portal-page.tsx"></script>
  </body>
</html>
