const { findChromium } = require('./chromium');
const { startPreview } = require('./previewProcess');

module.exports = async function startPreviewForRun() {
  // Reports a missing browser before the slow build.
  findChromium();
  global.preview = await startPreview();
  process.env.PREVIEW_URL = global.preview.url;
};
