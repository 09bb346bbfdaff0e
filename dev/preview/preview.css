/* A phone with a notch and a home indicator; below that height, one with a home button. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A page cannot set env(safe-area-inset-*), so override the element that measures them. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}
input[dir] {
  outline: none;
}

/* Set by device/text-scale.ts. */
[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}
.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6) 0 calc(var(--inset-top) * 0.8);
}
.status-bar svg {
  height: min(15px, var(--inset-top) * 0.65);
  fill: currentcolor;
  font:
    15px Inter_600SemiBold,
    sans-serif;
}
.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentcolor;
}
