html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws scroll bars over the content, so they take no width. */
* {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* An iframe has no safe area, so the device's insets replace the env() values. */
[style*='env(safe-area-inset-top)'] {
  padding: var(--inset-top) var(--inset-right) var(--inset-bottom)
    var(--inset-left) !important;
}

/* Icons ignore the text size, as on a phone. */
.status-bar,
[style*='MaterialDesignIcons'] {
  text-size-adjust: 100%;
}

/* Gives react-native-web's Switch (track, thumb, input) a phone's proportions. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > :nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 30%) !important;
}
div:has(> input[role='switch']:checked) > :nth-child(2) {
  margin-left: -29px !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top, 0);
  padding: 0 16px;
  overflow: hidden;
  color: #fff;
  font: 12px Inter-SemiBold;
}

[data-device='phone'] .status-bar {
  padding: 0 28px 0 40px;
  font-size: 16px;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom, 0px));
  border-radius: 3px;
  background: var(--home-indicator-color, #000);
}

.build-error {
  margin: 0;
  padding: 56px 16px;
  color: #c9283a;
  white-space: pre-wrap;
}
