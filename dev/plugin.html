<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Laras in a stand-in host</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <link rel="stylesheet" href="./plugin/host.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./plugin/main.tsx"></script>
  </body>
</html>
