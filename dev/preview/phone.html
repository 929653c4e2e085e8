<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>SiteAttest</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="./icon.svg" alt="" width="96" /></div>
    <div id="status-bar" aria-hidden="true"></div>
    <div id="home-bar"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
