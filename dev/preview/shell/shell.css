@import '../fonts.css';
@import './panel.css';
@import './overlays.css';

:root {
  --accent: #62c268;
  --surface: #2c2e33;
  --surface-hover: #3a3d43;
  --text-secondary: #b4b7bd;
  color: #fff;
  color-scheme: dark;
  background: #1d1e22;
  font: 14px/1.4 NotoSans-Regular;
}

* {
  box-sizing: border-box;
  margin: 0;
}

h1,
h2,
strong {
  font-family: NotoSans-Medium;
  font-weight: normal;
}

small {
  color: var(--text-secondary);
  font-size: 12px;
}

button {
  padding: 0;
  border: 0;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

[role='alert'] {
  color: #ff8080;
}

.shell {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  min-height: 100dvh;
  padding: 20px;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, max(100dvh - 40px, 640px));
  overflow: hidden;
  border-radius: 48px;
  background: #000;
  box-shadow:
    0 0 0 8px #0b0b0c,
    0 0 0 10px #54575e,
    0 30px 80px #000a;
}

.phone > iframe {
  width: 100%;
  height: 100%;
  border: 0;
  /* With a scheme other than its page's, an iframe gets an opaque white backdrop. */
  color-scheme: light;
}

.panel-toggle,
.pill.panel-close {
  display: none;
}

@media (max-width: 820px) {
  .shell {
    padding: 0;
  }

  .phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  /* Placed in the status bar, where it covers none of the app's controls. */
  .panel-toggle {
    position: fixed;
    top: 0;
    left: calc(50% - 44px);
    display: grid;
    place-items: center;
    width: 88px;
    height: 24px;
    border-radius: 0 0 14px 14px;
    background: var(--surface-hover);
  }

  .panel {
    position: fixed;
    inset: 0;
    width: auto;
    height: auto;
    padding: 16px;
    background: #1d1e22;
  }

  .pill.panel-close {
    display: inline-flex;
  }

  [data-panel-open='false'] .panel {
    display: none;
  }
}
