@import '../fonts.css';
@import './panel.css';
@import './overlays.css';

:root {
  --accent: #62c268;
  --background: #1d1e22;
  --surface: #2c2e33;
  --surface-hover: #3a3d43;
  --text-secondary: #b4b7bd;
  color: #fff;
  color-scheme: dark;
  background: var(--background);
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
  overflow: clip;
  overflow-clip-margin: 20px;
}

/* The bezel paints over the corners: Chromium misdraws a rounded clip around blended content. */
.phone::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 48px;
  box-shadow:
    0 0 0 8px #0b0b0c,
    0 0 0 10px #54575e,
    0 0 0 24px var(--background);
  pointer-events: none;
}

.phone > iframe {
  width: 100%;
  height: 100%;
  border: 0;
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
    overflow: hidden;
  }

  .phone::after {
    display: none;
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
    background: var(--background);
  }

  .pill.panel-close {
    display: inline-flex;
  }

  [data-panel-open='false'] .panel {
    display: none;
  }
}
