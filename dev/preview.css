/* The simulator and the stand-in host are plain HTML, so that they are not mistaken for the app. */
.tools {
  color-scheme: light dark;
  color: CanvasText;
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

.tools :is(h1, h2, legend) {
  margin: 0;
  padding: 0;
  font:
    13px/18px Inter-SemiBold,
    sans-serif;
}

.tools h1 {
  font-size: 17px;
}

.tools a {
  color: light-dark(#005cc4, #4da6ff);
}

.tools-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  margin: 0;
  padding: 0;
  border: 0;
}

.tools-row legend {
  margin-bottom: 6px;
}

.tools-row label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.tools-row :is(button, select, input[type='number']) {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 1px solid light-dark(#c6c6c8, #545458);
  border-radius: 8px;
  background: light-dark(#ffffff, #3a3a3c);
  font: inherit;
}

.tools-row input[type='number'] {
  width: 72px;
}

.simulator {
  position: fixed;
  top: 12px;
  left: 12px;
  display: grid;
  gap: 16px;
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100% - 24px);
  padding: 16px;
  overflow: auto;
  border-radius: 16px;
  background: light-dark(#e5e5ea, #2c2c2e);
  box-shadow: 0 12px 40px rgb(0 0 0 / 40%);
}

.simulator[hidden] {
  display: none;
}

.simulator h1 {
  flex: 1;
}

.host {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#dcdce1, #262628);
}

.host-track {
  display: grid;
  gap: 10px;
}

.host-window {
  display: flex;
  overflow: hidden;
  border-radius: 8px;
  box-shadow: 0 4px 20px rgb(0 0 0 / 30%);
}

/* react-native-web draws a Material switch: a track, a thumb and an input. Give it the iOS shape. */
[role='switch'] [aria-hidden] > div {
  box-sizing: border-box;
  width: 51px !important;
  height: 31px !important;
  padding: 2px;
  border-radius: 16px;
  background: rgb(120 120 128 / 28%);
}

[role='switch'] [aria-hidden] > div > * {
  display: none;
}

[role='switch'] [aria-hidden] > div::after {
  content: '';
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: #ffffff;
  box-shadow: 0 1px 3px rgb(0 0 0 / 20%);
  transition: translate 180ms;
}

[role='switch'][aria-checked='true'] [aria-hidden] > div {
  background: #34c759;
}

[role='switch'][aria-checked='true'] [aria-hidden] > div::after {
  translate: 20px;
}

/* A device selects no text on a drag and draws no focus ring. */
#root {
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
}

input:focus,
textarea:focus {
  outline: none;
}

/* iOS composites each view separately. Without layers, a browser redraws the page for one knob. */
[data-testid='section-card'],
[data-testid='overlay-card'],
[data-testid='backdrop'],
[data-testid='route-list'],
[data-testid='piano-keys'] {
  will-change: transform;
}

[data-testid='section-card'] {
  contain: size layout;
}
