<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>Join a list on Offhand</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f7f3ec;
        --text: #17223b;
        --secondary: #5a6475;
        --button: #17223b;
        --label: #fffdf9;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #10162a;
          --text: #f3efe7;
          --secondary: #a5aec0;
          --button: #a8cbea;
          --label: #17223b;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: var(--background);
        color: var(--secondary);
        font:
          1rem/1.4 system-ui,
          sans-serif;
      }
      main {
        max-width: 22rem;
        padding: 20px;
        text-align: center;
      }
      h1 {
        margin: 16px 0 8px;
        color: var(--text);
        font:
          500 2rem/1.2 ui-serif,
          Georgia,
          serif;
      }
      a {
        display: block;
        margin: 24px 0;
        padding: 16px;
        border-radius: 16px;
        background: var(--button);
        color: var(--label);
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <svg
        width="96"
        height="84"
        viewBox="0 0 96 84"
        aria-hidden="true"
        stroke="#2b6291"
        stroke-linejoin="round"
        stroke-linecap="round"
      >
        <path
          d="M18 2h60a16 16 0 0 1 16 16v32a16 16 0 0 1-16 16H40L22 82V66h-4A16 16 0 0 1 2 50V18A16 16 0 0 1 18 2z"
          fill="#e0ecf7"
          stroke-width="3"
        />
        <path d="m32 35 11 11 21-23" fill="none" stroke-width="5" />
      </svg>
      <h1>You’re invited</h1>
      <p>Someone shared a list with you on Offhand. You don’t need an account.</p>
      <a id="open" href="offhand://join">Open in Offhand</a>
      <p>Nothing happens? Copy this page’s link, open Offhand and choose “Join a shared list” under Lists.</p>
    </main>
    <script>
      document.getElementById("open").href += "/" + encodeURIComponent(location.hash.slice(1));
    </script>
  </body>
</html>
