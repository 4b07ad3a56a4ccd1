html {
  height: 100%;
  overflow: hidden;
  background: #000;
  color: #fff;
  /* Each weight is a family of its own, so a browser must not embolden one further. */
  font-synthesis: none;
}

body {
  position: relative;
  height: 100%;
  max-width: 480px;
  margin: 0 auto;
  overflow: clip;
  outline: 1px solid #222;
  /* Makes the body the frame of fixed elements, so sheets and dialogs stay in the app's column. */
  transform: translateX(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

#root > * {
  min-width: 0;
}

.calendar {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 12px 16px;
  border: 1px solid #666;
  border-radius: 14px;
  background: #111;
  color: #fff;
  font:
    1rem Outfit-Medium,
    sans-serif;
}

.calendar:focus-within {
  outline: 2px solid #fc0;
  outline-offset: -2px;
}

.announcer {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
