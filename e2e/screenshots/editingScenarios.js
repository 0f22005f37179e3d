const app = require('../flows');
const device = require('../support');

// A browser has no on-screen keyboard, so the viewport shrinks by a keyboard's height instead.
const KEYBOARD_HEIGHT = 336;
const PRESET_STATE_NAMES = {
  Audio: 'audio',
  'Photo + EXIF': 'photo',
  All: 'all',
  Basic: 'basic',
};

module.exports = [
  {
    name: 'row editor',
    async run(page, capture) {
      await app.createLisbonCatalogue(page);
      await app.openRow(page, 'Sintra');
      await capture('row-editor-folder');
      await app.goBack(page);
      await app.openRow(page, 'IMG_2041.jpg');
      await capture('row-editor-unedited');
      await app.fillField(page, 'Title', 'Draft');
      await capture('row-editor-edited');
      await app.fillField(page, 'Pixel width', '40x2');
      await capture('row-editor-invalid');
      await app.goBack(page);
      await capture('row-editor-discard-question');
      await app.tapButton(page, 'Keep editing');
      await app.tapButton(page, 'Revert Pixel width');
      await app.getControl(page, 'group', /^SHA-256/).scrollIntoViewIfNeeded();
      await capture('row-editor-read-only');
      const { width, height } = page.viewportSize();
      await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
      await app.getControl(page, 'textbox', 'Camera model').tap();
      await capture('row-editor-keyboard');
    },
  },
  {
    name: 'columns',
    async run(page, capture) {
      await app.createLisbonCatalogue(page);
      await app.tapButton(page, 'Columns');
      for (const [label, stateName] of Object.entries(PRESET_STATE_NAMES)) {
        await app.tapRadio(page, label);
        await capture(`columns-${stateName}`);
      }
      await device.dragByTouch(app.getControl(page, 'button', 'Move Size'), {
        deltaY: 130,
        holdMs: 600,
        onBeforeRelease: () =>
          capture('columns-dragging', { isTransient: true }),
      });
      await capture('columns-custom');
      await app.tapButton(page, 'Move Kind');
      await capture('columns-move');
      await app.tapButton(page, 'Dismiss');
      await app.tapRadio(page, 'Checksums');
      await capture('columns-hashes-question');
      await app.tapButton(page, 'Later');
      await capture('columns-checksums-not-computed');
    },
  },
];
