import { readCsvRows } from '../test/readExport';
import * as app from './flows';
import * as device from './support';
import { setUpBrowser } from './support/jestBrowser';

const openAppPage = setUpBrowser();

const getTableRow = (page, fileName) =>
  page.getByRole('button', { name: `${fileName},` });

test('swiping a list offers Delete', async () => {
  const page = await openAppPage();
  await app.createCatalogue(page, 'Documents');
  await app.goBack(page);

  await device.dragByTouch(app.getControl(page, 'button', /^Documents/), {
    deltaX: -140,
  });
  await app.tapButton(page, 'Delete');
  await app.tapButton(page, 'Delete list');

  await app.waitForText(page, 'No lists yet');
  expect(await app.getControl(page, 'button', /^Documents/).count()).toBe(0);
});

async function dragSizeColumnDown() {
  const page = await openAppPage({ reducedMotion: 'reduce' });
  await app.createCatalogue(page, 'Documents');
  await app.tapButton(page, 'Columns');

  await device.dragByTouch(app.getControl(page, 'button', 'Move Size'), {
    deltaY: 130,
    holdMs: 1000,
  });
  await app
    .getControl(page, 'radio', 'Basic')
    .and(page.locator('[aria-checked=false]'))
    .waitFor();
  return page;
}

test('a dragged column is drawn at its new position', async () => {
  const page = await dragSizeColumnDown();

  const boxes = await Promise.all(
    ['Name', 'Date modified', 'Kind', 'Size'].map(label =>
      app.getControl(page, 'switch', label).boundingBox(),
    ),
  );

  const offsets = boxes.map(box => box.y);
  expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
});

test('dragging a column changes the export order', async () => {
  const page = await dragSizeColumnDown();
  await app.goBack(page);
  const { bytes } = await app.exportCatalogue(page, 'CSV');

  expect(readCsvRows(bytes)[0].slice(0, 4)).toEqual([
    'Name',
    'Date modified',
    'Kind',
    'Size',
  ]);
});

test('the name column stays in view while the table scrolls sideways', async () => {
  const page = await openAppPage();
  await app.createLisbonCatalogue(page, { preset: 'All' });
  const row = getTableRow(page, 'IMG_2041.jpg');
  const name = row.getByText('IMG_2041', { exact: true });
  const initialBox = await name.boundingBox();

  await page
    .getByTestId('table')
    .evaluate(table => (table.scrollLeft = table.scrollWidth));
  await row.getByText(/^https:/).waitFor();

  expect(await name.boundingBox()).toEqual(initialBox);
});

test('the table recovers when columns are hidden while it is scrolled sideways', async () => {
  const page = await openAppPage({ reducedMotion: 'reduce' });
  await app.createLisbonCatalogue(page, { preset: 'All' });
  const name = getTableRow(page, 'IMG_2041.jpg').getByText('IMG_2041', {
    exact: true,
  });
  const initialBox = await name.boundingBox();
  await page.getByTestId('table').evaluate(table => (table.scrollLeft = 3000));

  await app.tapButton(page, 'Columns');
  await app.tapRadio(page, 'Basic');
  await app.goBack(page);
  await app.getControl(page, 'button', 'Rescan').tap({ trial: true });

  expect(await name.boundingBox()).toEqual(initialBox);
});

test('a double tap on Scan does not reach Cancel', async () => {
  const page = await openAppPage({ conditions: { latencyMs: 300 } });
  await app.pickDirectory(page, 'Pictures/Garden');
  const scanButton = app.getControl(page, 'button', 'Scan');
  await scanButton.tap({ trial: true });
  const { x, y, width } = await scanButton.boundingBox();

  await Promise.all([
    page.touchscreen.tap(x + width / 2, y + 10),
    page
      .waitForTimeout(150)
      .then(() => page.touchscreen.tap(x + width / 2, y + 10)),
  ]);
  await app.waitForCatalogue(page);

  expect(await page.getByText('Partial list').count()).toBe(0);
});

test('sorting goes back to the first row', async () => {
  const page = await openAppPage();
  await app.createLisbonCatalogue(page);
  const rows = page.getByTestId('table-rows');
  await getTableRow(page, 'VID_2060.mp4').waitFor();
  await rows.evaluate(list => (list.scrollTop = 208));

  await app.tapButton(page, 'Sort by Size');
  await app.getControl(page, 'button', 'Sort by Size, now ascending').waitFor();

  expect(await rows.evaluate(list => list.scrollTop)).toBe(0);
});

test('the scroll position survives a visit to the row editor', async () => {
  const page = await openAppPage({ reducedMotion: 'reduce' });
  await app.createLisbonCatalogue(page);
  const rows = page.getByTestId('table-rows');
  await getTableRow(page, 'VID_2060.mp4').waitFor();
  await rows.evaluate(list => (list.scrollTop = 208));

  await app.openRow(page, 'IMG_2071.jpg');
  await app.goBack(page);
  await app.waitForCatalogue(page);

  expect(await rows.evaluate(list => list.scrollTop)).toBe(208);
});
