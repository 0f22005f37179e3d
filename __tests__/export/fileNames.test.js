import { getExportFileName } from '../../src/export/fileNames';

test.each([
  ['Holiday 2026', 'Holiday 2026.csv'],
  ['Café 写真 📷', 'Café 写真 📷.csv'],
  ['a/b\\c:d*e?f"g<h>i|j', 'a_b_c_d_e_f_g_h_i_j.csv'],
  ['a\nb\ud800c', 'a b c.csv'],
  ['../up', '_up.csv'],
  ['.hidden. ', 'hidden.csv'],
  ['...', 'List.csv'],
  ['CON', 'CON_.csv'],
  ['nul.old', 'nul_.old.csv'],
  ['Concerts', 'Concerts.csv'],
])('the list %j is exported as %j', (name, expected) => {
  expect(getExportFileName({ name, status: 'ready' }, 'csv')).toBe(expected);
});

test('a partial list is marked', () => {
  const catalogue = { name: 'Holiday', status: 'partial' };
  expect(getExportFileName(catalogue, 'xlsx')).toBe('Holiday (partial).xlsx');
});

test('a partial list that has lost its source is still marked', () => {
  const catalogue = {
    name: 'Holiday',
    status: 'error',
    partialReason: 'interrupted',
  };
  expect(getExportFileName(catalogue, 'xlsx')).toBe('Holiday (partial).xlsx');
});

test.each(['写', '📷'])('80 × %s is cut to fit 255 bytes', character => {
  const catalogue = { name: character.repeat(80), status: 'partial' };
  const fileName = getExportFileName(catalogue, 'sha256');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(
    new RegExp(`^${character}{50,} \\(partial\\)\\.sha256$`, 'u'),
  );
});
