<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>SiteAttest preview</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./shell/shell.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./shell/main.tsx"></script>
  </body>
</html>
