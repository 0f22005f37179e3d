<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>FileTally</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/sheets.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg width="68" height="13" viewBox="0 0 68 13" fill="currentColor">
        <path d="M0 8h3v4H0zm5-2h3v6H5zm5-3h3v9h-3zm5-2h3v11h-3z" />
        <path d="M31 12.5 23 4.5a11.3 11.3 0 0 1 16 0z" />
        <rect
          x="44.5"
          y="1"
          width="21"
          height="11"
          rx="3"
          fill="none"
          stroke="currentColor"
          opacity="0.5"
        />
        <rect x="46" y="2.5" width="18" height="8" rx="2" />
        <path d="M66.5 4.5a2.2 2.2 0 0 1 0 4z" opacity="0.5" />
      </svg>
    </div>
    <div class="home-indicator" aria-hidden="true"></div>
    <script>
      async function showBuildError({ src }) {
        const { message } = await (await fetch(src)).json();
        const errorElement = document.createElement('pre');
        errorElement.className = 'build-error';
        errorElement.textContent = message.replace(/\u001b\[[\d;]*m/g, '');
        document.body.replaceChildren(errorElement);
      }
    </script>
    <script src="/app.js" onerror="showBuildError(this)"></script>
  </body>
</html>
