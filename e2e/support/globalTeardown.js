module.exports = async function stopPreviewForRun() {
  await global.preview.stop();
};
