<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Deckle preview</title>
    <link rel="icon" href="/assets/logo.svg" />
    <style>
      @font-face {
        font-family: Inter;
        src: url(/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: SourceSerif;
        src: url(/assets/fonts/SourceSerif4-SemiBold.ttf);
      }
      body {
        align-items: center;
        background: #d9d6cf;
        color: #1f2430;
        display: flex;
        flex-wrap: wrap;
        font: 14px/20px Inter;
        gap: 40px;
        justify-content: center;
        margin: 0;
        min-height: 100vh;
      }
      iframe {
        background: #fffdf9 url(/assets/logo.svg) center / 72px no-repeat;
        border: 0;
        border-radius: 24px;
        height: min(844px, 100vh);
        width: min(390px, 100vw);
      }
      aside {
        display: grid;
        gap: 8px;
        width: 280px;
      }
      h1 {
        font: 22px/28px SourceSerif;
        margin: 0;
      }
      h2 {
        font: inherit;
        margin: 12px 0 0;
      }
      p {
        margin: 0;
      }
      button,
      label {
        background: #fffdf9;
        border: 0;
        border-radius: 10px;
        color: inherit;
        cursor: pointer;
        display: flex;
        font: inherit;
        justify-content: space-between;
        padding: 10px 12px;
      }
    </style>
  </head>
  <body>
    <iframe src="/app" title="Deckle"></iframe>
    <aside>
      <h1>Deckle preview</h1>
      <p>The first build takes about a minute.</p>
      <h2>Phone</h2>
      <label
        >Network off
        <input
          type="checkbox"
          onchange="
            getControls().services.connectivity.setConnected(!this.checked)
          "
      /></label>
      <label
        >Biometric result
        <select
          onchange="getControls().services.biometrics.result = this.value">
          <option>success</option>
          <option>failed</option>
          <option>cancelled</option>
        </select></label
      >
      <button onclick="getControls().simulateBackground()">
        Two minutes in the background
      </button>
      <button onclick="getControls().shareLink()">
        Share a link from another app
      </button>
      <button onclick="getControls().shareImages()">
        Share photos from another app
      </button>
      <h2>Server (shows at the next sync)</h2>
      <button onclick="runServerCommand('editNote')">
        Change Groceries on another device
      </button>
      <button onclick="runServerCommand('failNextRequest')">
        Fail the next request
      </button>
      <button onclick="runServerCommand('revokeSessions')">
        Revoke the session
      </button>
    </aside>
    <script>
      function getControls() {
        return window.frames[0].previewControls;
      }

      function runServerCommand(name) {
        fetch(`/controls/${name}`, {method: 'POST'});
      }
    </script>
  </body>
</html>
