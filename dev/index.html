<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lotmark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script defer src="%BUNDLE_URL%"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" role="status">Loading the preview…</div>
    <div id="system-bars" aria-hidden="true"></div>
  </body>
</html>
