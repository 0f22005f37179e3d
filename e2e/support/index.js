module.exports = {
  ...require('./appPage'),
  ...require('./chromium'),
  ...require('./previewProcess'),
  ...require('./remoteServices'),
  ...require('./systemSheets'),
};
