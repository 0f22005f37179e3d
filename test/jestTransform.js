// Packages that publish only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@bam\\.tech',
  '@borewit',
  '@noble',
  '@sayem314',
  '@tokenizer',
  'content-type',
  'file-type',
  'media-typer',
  'mime/',
  'music-metadata',
  'standard-navigation',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'win-guid',
];

/** The transform options that every Jest configuration shares. */
module.exports = {
  transform: { '\\.[cm]?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};
