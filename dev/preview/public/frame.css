:root {
  --text: light-dark(#16233a, #e8eef6);
  --secondary: light-dark(#566b80, #9db0c6);
  --surface: light-dark(#fff, #172438);
  --track: light-dark(#e9edf3, #0d1624);
  --divider: light-dark(#e1e5eb, #26364d);
  --accent: light-dark(#0b6fc2, #5cc4ff);
  color-scheme: light dark;
}

body {
  margin: 0;
  color: var(--text);
  font: 14px/1.4 Inter-Regular;
}

.page {
  display: flex;
  height: 100dvh;
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: 0;
  overflow: clip;
  background: radial-gradient(
    circle at 50% 40%,
    light-dark(#f4f8fd, #1d3050),
    light-dark(#cfdbeb, #080e18) 90%
  );
}

.stage iframe {
  flex: none;
  width: 100%;
  height: 100%;
  border: 0;
  background: #183d72;
}
.stage iframe.framed {
  box-shadow:
    0 0 0 11px #0b0e14,
    0 0 0 13px #566173,
    0 30px 70px 10px rgb(9 24 48 / 35%);
}

.panel {
  box-sizing: border-box;
  width: 360px;
  padding: 20px 24px;
  overflow-y: auto;
  border-left: 1px solid var(--divider);
  background: var(--surface);
}
.panel h1 {
  margin: 0;
  font: 20px Inter-Bold;
}
.panel p {
  margin: 4px 0 0;
  color: var(--secondary);
  font-size: 13px;
}
.panel a {
  color: var(--accent);
}
.panel h2 {
  margin: 14px 0 6px;
  padding-top: 14px;
  border-top: 1px solid var(--divider);
  font: 13px Inter-SemiBold;
  color: var(--secondary);
}
.panel label,
.panel button {
  cursor: pointer;
}

.segments {
  display: flex;
  margin: 6px 0;
  padding: 3px;
  border-radius: 9px;
  background: var(--track);
}
.segments label {
  position: relative;
  flex: auto;
  padding: 5px 4px;
  border-radius: 7px;
  font: 13px Inter-Medium;
  text-align: center;
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.segments label:has(:checked) {
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 20%);
  color: var(--accent);
}
.segments label:has(:focus-visible) {
  outline: 2px solid var(--accent);
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 4px 0;
}
.toggle small {
  display: block;
  color: var(--secondary);
  font-size: 12px;
}
.toggle input {
  flex: none;
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) 0 0 / 20px
    20px no-repeat light-dark(#8796aa, #4a5d78);
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}
.toggle input:checked {
  background-color: #0b6fc2;
  background-position: 14px 0;
}

.actions {
  display: flex;
  gap: 8px;
}
.actions button {
  flex: 1;
  padding: 9px;
  border: 0;
  border-radius: 18px;
  background: var(--track);
  color: var(--accent);
  font: 13px Inter-SemiBold;
}
.actions button:active {
  opacity: 0.6;
}
