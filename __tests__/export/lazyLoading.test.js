import { runExport } from '../../test/exportFixtures';

const mockOnLoad = jest.fn();

jest.mock('exceljs/dist/exceljs.bare.js', () => {
  mockOnLoad();
  return jest.requireActual('exceljs/dist/exceljs.bare.js');
});

test('exceljs loads with the first Excel export', async () => {
  await runExport({ format: 'csv', entries: [] });
  expect(mockOnLoad).not.toHaveBeenCalled();

  await runExport({ format: 'xlsx', entries: [] });
  expect(mockOnLoad).toHaveBeenCalledTimes(1);
});
