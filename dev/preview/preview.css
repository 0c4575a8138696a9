@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

/* Containment keeps fixed elements, such as sheets, inside the body. */
body {
  height: 100%;
  margin: 0;
  contain: paint;
}

#root {
  display: flex;
  height: 100%;
}

input,
textarea {
  outline: none;
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 16px;
  background: #22303a;
  color: #fff;
  white-space: pre-wrap;
  pointer-events: none;
}

.system-banner strong {
  display: block;
  font-family: Inter-SemiBold;
  font-weight: normal;
}

.system-banner:has(button) {
  padding-right: 72px;
}

.system-banner button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 72px;
  border: 0;
  background: none;
  color: #8ad3ea;
  font: 14px Inter-SemiBold;
  cursor: pointer;
  pointer-events: auto;
}

.date-input {
  padding: 12px;
  font: inherit;
  font-size: 16px;
}

.device-controls {
  display: none;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dde6e9, #05090b);
  }

  body {
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100vh - 32px);
    padding: 20px 0 8px;
    border-radius: 32px;
    background: light-dark(#fff, #0c171c);
    box-shadow: 0 0 0 8px #22303a;
  }
}

@media (min-width: 900px) {
  .device-controls {
    display: grid;
    gap: 12px;
    inset: 24px auto auto 24px;
    border: 0;
    background: none;
  }
}
