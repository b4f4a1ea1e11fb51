html {
  --inset-top: 47px;
  --inset-bottom: 34px;
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#dfe2e7, #17181c);
}

body {
  position: relative;
  height: 100%;
  margin: 0;
  overflow: clip;
  /* Makes the body the containing block of fixed elements, such as modals. */
  contain: strict;
  background: light-dark(#ffffff, #000000);
  font:
    600 15px system-ui,
    sans-serif;
}

#root {
  display: flex;
  height: 100%;
}

/*
 * A covered screen keeps its layout, as on a phone. With `display: none`, a list measures every row
 * as 0 pixels high and so renders all of them.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#splash,
#system-bars {
  position: absolute;
  inset: 0;
}

#splash {
  z-index: 100000;
  display: grid;
  place-content: center;
  padding: 24px;
  background: inherit;
  text-align: center;
}

#system-bars {
  z-index: 100001;
  color: #ffffff;
  mix-blend-mode: difference;
  pointer-events: none;
}

#system-bars::before {
  content: '9:41';
  margin-left: 32px;
  line-height: var(--inset-top);
}

#system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

/* A phone with a home button. */
@media (max-width: 375px) and (max-height: 667px) {
  html {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A tablet. */
@media (min-width: 600px) {
  html {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

/* A desktop. */
@media (min-width: 900px) and (orientation: landscape) and (pointer: fine) {
  html {
    --inset-top: 47px;
    --inset-bottom: 34px;
    --frame-height: min(844px, 100vh - 48px);
    width: 390px;
    height: var(--frame-height);
    margin: calc(50vh - var(--frame-height) / 2) auto 0;
  }

  body {
    border-radius: 44px;
    box-shadow:
      0 0 0 8px light-dark(#1f1f1f, #434343),
      0 16px 48px rgb(0 0 0 / 30%);
  }
}
