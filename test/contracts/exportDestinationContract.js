/**
 * `createSubject` returns `{ exportDestination, fileSystem }`, `dismissPicker()`,
 * which makes the next dialog end without a choice, and `getSavedBytes()`.
 */
export function describeExportDestinationContract(createSubject) {
  describe('exportDestination contract', () => {
    const fileName = 'Trip #2 100%.csv';
    let subject;
    let outputFile;

    beforeEach(async () => {
      subject = await createSubject();
      const writer = await subject.fileSystem.createOutputFile(fileName);
      await writer.appendBytes(Uint8Array.of(1, 2, 3));
      await writer.close();
      outputFile = { uri: writer.uri, fileName, mimeType: 'text/csv' };
    });

    test('saveFile writes the content under fileName', async () => {
      expect(await subject.exportDestination.saveFile(outputFile)).toEqual({
        uri: expect.any(String),
        fileName,
      });
      expect([...subject.getSavedBytes()]).toEqual([1, 2, 3]);
    });

    test('saveFile keeps the output file for Open and Share', async () => {
      await subject.exportDestination.saveFile(outputFile);
      expect(await subject.fileSystem.statFile(outputFile.uri)).toMatchObject({
        sizeBytes: 3,
      });
    });

    test('saveFile returns null when dismissed', async () => {
      subject.dismissPicker();
      expect(await subject.exportDestination.saveFile(outputFile)).toBeNull();
    });
  });
}
