<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Mobile app settings</title>
    <style>
      body {
        max-width: 1040px;
        margin: 32px auto 80px;
        padding: 0 16px;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: #081b3a;
        background: #f1f2f4;
      }
      h2 {
        margin-top: 40px;
      }
      h3 {
        margin: 0;
      }
      p,
      small {
        color: #526179;
      }
      small {
        font-weight: 500;
        text-transform: capitalize;
      }
      code {
        font-size: 18px;
        color: #081b3a;
      }
      article {
        padding: 16px;
        border-radius: 16px;
        background: white;
        text-align: center;
      }
      button {
        padding: 10px 16px;
        border: 0;
        border-radius: 20px;
        font: inherit;
        color: #0054d1;
        background: #e5f1ff;
        cursor: pointer;
      }
      a {
        display: block;
        margin-bottom: 8px;
        padding: 11px 16px;
        border-radius: 22px;
        color: white;
        background: #0068ff;
        text-decoration: none;
      }
      output:not(:empty) {
        position: fixed;
        bottom: 16px;
        padding: 10px 20px;
        border-radius: 24px;
        color: white;
        background: #1e232c;
      }
      .logins {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
        gap: 16px;
      }
      .controls {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin-top: 16px;
      }
    </style>
  </head>
  <body>
    <h1>Mobile app settings</h1>
    <p>
      Scan a code with Shopbell, or open its link on the phone. Each code works once, for ten minutes. Reload this page
      for new codes.
    </p>
    <!-- sites -->
    <output></output>
    <script>
      for (const button of document.querySelectorAll('button')) {
        button.addEventListener('click', async () => {
          const response = await fetch(button.dataset.url, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: decodeURIComponent(button.dataset.body)
          })
          const result = response.ok ? 'done' : (await response.json()).message
          document.querySelector('output').textContent = `${button.textContent}: ${result}`
        })
      }
    </script>
  </body>
</html>
