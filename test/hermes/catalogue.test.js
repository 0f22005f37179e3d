import { runOnHermes } from './runOnHermes';

const runCatalogueLogic = input =>
  runOnHermes({
    entryPath: require.resolve('./catalogue.entry'),
    input,
    timeZone: 'Europe/Berlin',
  });

test('searches and sorts names with accents and numbers', async () => {
  const { paths } = await runCatalogueLogic({
    paths: [
      'ÉTÉ 10.jpg',
      'winter.jpg',
      'e\u0301te\u0301 2.jpg',
      'Été/東京.cr3',
    ],
    searchText: 'ete',
  });
  expect(paths).toEqual([
    'Été/東京.cr3',
    'e\u0301te\u0301 2.jpg',
    'ÉTÉ 10.jpg',
  ]);
});

test('parses and formats typed values', async () => {
  const { editorTexts } = await runCatalogueLogic({
    typedTexts: {
      sizeBytes: '2,5 MB',
      durationSeconds: '3 min 25,5 s',
      latitude: '33,86° S',
      modifiedAt: '2026-07-01T10:00:00Z',
      capturedAt: '29.3.2026 2:30',
    },
  });
  expect(editorTexts).toEqual([
    '2.500.000 bytes',
    '3:25,5',
    '-33,86',
    '01.07.2026 12:00:00',
    '29.03.2026 02:30:00',
  ]);
});
