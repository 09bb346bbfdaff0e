.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  color-scheme: light dark;
  background: light-dark(#dfe3ec, #141519);
  color: light-dark(#101318, #f7f8f8);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.desktop iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #000;
  border-radius: 56px;
  box-shadow: 0 0 0 2px light-dark(#9ca3af, #34343a);
}

.panel {
  display: grid;
  gap: 12px;
  width: 290px;
  max-height: 100vh;
  overflow-y: auto;
  accent-color: #5e6ad2;
}
.panel :is(h1, h2, p) {
  margin: 0;
}
.panel h1 {
  font-size: 20px;
}
.panel h2 {
  font-size: 12px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.panel :is(h2, p) {
  color: light-dark(#4b5563, #9ba1ab);
}
.panel [role='alert'] {
  color: light-dark(#c81e1e, #f87171);
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: light-dark(#fff, #1e2026);
}
.panel :is(label, .button-row) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}
.panel :is(button, select) {
  padding: 7px 8px;
  border: 1px solid light-dark(#cbd2de, #34343a);
  border-radius: 8px;
  background: light-dark(#f5f7fa, #282b33);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button {
  flex: auto;
}
.panel button:hover {
  border-color: #5e6ad2;
}
