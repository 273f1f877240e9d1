<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Lukluk</title>
    <style>
      /* The app fills the window and does its own scrolling. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* As react-native-web will set them: a change would style and lay out the drawing again. */
      html {
        -webkit-text-size-adjust: 100%;
        -webkit-tap-highlight-color: rgba(0, 0, 0, 0);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The server's drawing lies over the app, and shows the taps that wait for it. */
      #first-screen:not([hidden]) {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: flex;
        color-scheme: light;
      }
      #first-screen[data-scheme='dark'] {
        color-scheme: dark;
      }
      /* A drawing in light passes for one in dark, until that has come. */
      #first-screen[data-inverted],
      #first-screen[data-inverted] img {
        filter: invert(1) hue-rotate(180deg);
      }
      [data-pictures-wait] #first-screen :not([data-seen]) > img {
        display: none;
      }
      #first-screen form {
        display: contents;
      }
      #first-screen [data-pressed] {
        opacity: 0.6;
      }
      #first-screen [data-added]::after {
        content: '+' attr(data-added);
        position: absolute;
        top: -8px;
        right: -4px;
        padding: 0 5px;
        border-radius: 10px;
        font:
          700 12px/20px system-ui,
          sans-serif;
        color: Canvas;
        background: CanvasText;
      }
      /* The splash while the script loads, unless the server has drawn a first screen. */
      #root:empty:not(#first-screen ~ *)::before {
        content: 'lukluk';
        margin: auto;
        font:
          900 40px system-ui,
          sans-serif;
        letter-spacing: -1px;
        color: #0b7570;
      }
    </style>
  </head>
  <body>
    <noscript
      >Lukluk needs JavaScript. <span lang="fr">Lukluk a besoin de JavaScript.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
