<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="description" content="Tasks, notes, events and open questions. Say it. It’s sorted." />
    <title>Offhand</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f3ec;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #10162a;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Offhand needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The build generates the service worker, which caches the app for offline use.
      addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));
      // Without this, a browser that runs low on space may delete the database.
      navigator.storage?.persist();
    </script>
  </body>
</html>
