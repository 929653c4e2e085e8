@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 24px;
}

/* A small phone has a short status bar and no home bar. */
@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }

  #home-bar {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override the element that reads it. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000;
}

/* White with `difference` is legible on both themes. */
#status-bar,
#home-bar {
  position: fixed;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

#status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 30px;
  font: 15px NotoSans-Medium;
}

/* Generated content keeps the clock out of text queries in tests. */
#status-bar time::before {
  content: attr(datetime);
}

#status-bar span {
  display: flex;
  gap: 6px;
}

#home-bar {
  bottom: 7px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
