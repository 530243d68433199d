<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sixprime preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root">Building the preview…</div>
    <script src="/canvaskit.js"></script>
    <script>
      // Skia reads the CanvasKit global when it is imported, so the app loads second.
      CanvasKitInit().then(canvasKit => {
        globalThis.CanvasKit = canvasKit;
        const script = document.createElement('script');
        script.src = '/dev/index.preview.bundle?platform=web&dev=true';
        document.body.append(script);
      });
    </script>
  </body>
</html>
