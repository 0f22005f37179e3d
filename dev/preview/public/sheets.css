/* The fake system dialogs. They use the system's look, not the app's. */
.sheet {
  --background: light-dark(#f2f2f7, #1c1c1e);
  --surface: light-dark(#fff, #2c2c2e);
  --separator: light-dark(#dcdce0, #3d3d41);
  --secondary: light-dark(#636368, #a6a6ad);
  --accent: light-dark(#0062d6, #5aabff);
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  width: min(100%, 560px);
  max-width: none;
  max-height: calc(100% - var(--inset-top) - 12px);
  margin: auto auto 0;
  padding: 0 0 var(--inset-bottom);
  border: 0;
  border-radius: 14px 14px 0 0;
  outline: 0;
  background: var(--background);
  color: light-dark(#000, #fff);
  color-scheme: light;
  font: 16px/1.3 Inter-Regular;
}
.sheet:not([open]) {
  display: none;
}
.sheet.tall {
  height: 100%;
}
.sheet.dark {
  color-scheme: dark;
}
.sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: slide-in 0.25s ease-out;
  }
}
@keyframes slide-in {
  from {
    translate: 0 100%;
  }
}

.sheet button,
.sheet input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
.sheet button,
.sheet label {
  cursor: pointer;
}
.sheet button:active {
  opacity: 0.6;
}
.sheet button:disabled {
  color: var(--secondary);
  cursor: default;
}
.sheet small,
.sheet p {
  color: var(--secondary);
  font-size: 13px;
}
.sheet p {
  margin: 8px 16px 16px;
  overflow-wrap: anywhere;
}

.sheet-header {
  display: grid;
  grid-template-columns: 1fr minmax(0, auto) 1fr;
  align-items: center;
  padding: 6px 4px;
}
.sheet-header h2 {
  margin: 0;
  overflow: hidden;
  font: 16px Inter-SemiBold;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.sheet-header button {
  justify-self: start;
  min-height: 44px;
  padding: 0 12px;
  color: var(--accent);
  white-space: nowrap;
}
.sheet-header .confirm {
  justify-self: end;
  font-family: Inter-SemiBold;
}

.sheet-body {
  padding: 0 16px 16px;
  overflow-y: auto;
}
.sheet-group {
  margin-bottom: 16px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
}

.sheet .sheet-row {
  position: relative;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 52px;
  padding: 6px 16px;
  text-align: left;
}
.sheet .sheet-row + .sheet-row {
  border-top: 1px solid var(--separator);
}
.sheet .sheet-row.action {
  color: var(--accent);
}
.sheet-row:has(input:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.sheet-row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}
.sheet-row input[type='file'] {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}

.sheet-icon {
  font: 28px/1 MaterialDesignIcons;
  color: var(--accent);
}
.sheet-icon::before {
  content: attr(data-glyph);
}
.sheet input[type='checkbox'] {
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--accent);
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(96px, 1fr));
  gap: 2px;
  margin: 0 -16px;
}
.photo-grid label {
  position: relative;
  aspect-ratio: 1;
}
.photo-grid img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.photo-grid input {
  position: absolute;
  right: 6px;
  bottom: 6px;
  box-sizing: border-box;
  border: 2px solid #fff;
  border-radius: 50%;
  box-shadow: 0 0 3px rgb(0 0 0 / 50%);
  color: #fff;
  font: 12px/18px Inter-Bold;
  text-align: center;
  appearance: none;
}
.photo-grid input:checked {
  background: #0062d6;
}
.photo-grid input:checked::before {
  content: '✓';
}

.sheet pre {
  margin: 0;
  padding: 16px;
  overflow: auto;
  font-size: 12px;
}
