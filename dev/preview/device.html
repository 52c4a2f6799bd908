<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Reliefmark</title>
    <link rel="icon" href="./favicon.svg" />
    <style>
      html,
      body,
      main {
        height: 100%;
        margin: 0;
      }
      main {
        display: flex;
        flex-direction: column;
        overflow: hidden;
        font-family: system-ui, sans-serif;
      }
      select {
        cursor: pointer;
        font-size: 16px;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its size, as it does on a phone; at size 0 a list draws every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <main></main>
    <script type="module" src="./device.tsx"></script>
  </body>
</html>
