<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Deckle</title>
    <link rel="icon" href="/assets/logo.svg" />
    <style>
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-BoldItalic;
        src: url(/assets/fonts/Inter-BoldItalic.ttf);
      }
      @font-face {
        font-family: Inter-Italic;
        src: url(/assets/fonts/Inter-Italic.ttf);
      }
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: JetBrainsMono-Regular;
        src: url(/assets/fonts/JetBrainsMono-Regular.ttf);
      }
      @font-face {
        font-family: SourceSerif4-SemiBold;
        src: url(/assets/fonts/SourceSerif4-SemiBold.ttf);
      }
      @font-face {
        font-family: SourceSerif4-SemiBoldItalic;
        src: url(/assets/fonts/SourceSerif4-SemiBoldItalic.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
