<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fullrep preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: dark;
      }
      body {
        align-items: center;
        background: #08090a;
        color: #bdc3cb;
        display: flex;
        flex-wrap: wrap;
        font: 13px system-ui, sans-serif;
        gap: 40px;
        justify-content: center;
        margin: 0;
        min-height: 100vh;
      }
      iframe {
        background: #151718;
        border: 0;
        border-radius: 12px;
        outline: 2px solid #2c3036;
      }
      aside,
      form {
        display: grid;
        gap: 14px;
        width: 220px;
      }
      h1 {
        color: #fff;
        font-size: 18px;
        margin: 0;
      }
      label {
        display: grid;
        gap: 4px;
        text-transform: capitalize;
      }
      select,
      input {
        font: inherit;
        padding: 6px 0;
        width: 220px;
      }
    </style>
  </head>
  <body>
    <iframe id="app" title="Fullrep" allow="camera; autoplay"></iframe>
    <aside>
      <h1>Fullrep preview</h1>
      <form id="options"></form>
      <label
        >Screen size
        <select id="size">
          <option>390 × 844</option>
          <option>320 × 568</option>
          <option>430 × 932</option>
          <option>844 × 390</option>
        </select>
      </label>
      <label>Video file <input id="video-file" type="file" accept="video/*" /></label>
      <span>The real model reads this file, or the webcam if there is none.</span>
    </aside>
    <script type="module" src="./panel.ts"></script>
  </body>
</html>
