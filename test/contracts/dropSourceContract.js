/**
 * `createSubject(bytesByPath)` creates a directory with those files and returns
 * `{ dropSource, fileSystem, dropFiles(paths) }`. `dropFiles` resolves once the
 * drop has been delivered.
 */
export function describeDropSourceContract(createSubject) {
  describe('dropSource contract', () => {
    let subject;
    let listener;
    let unsubscribe;

    beforeEach(async () => {
      subject = await createSubject({
        'a, #1.txt': Uint8Array.of(1),
        'b.txt': Uint8Array.of(2),
      });
      listener = jest.fn();
      unsubscribe = subject.dropSource.addDropListener(listener);
    });

    afterEach(() => unsubscribe());

    test('delivers one drop as one source with temporary access', async () => {
      await subject.dropFiles(['a, #1.txt', 'b.txt']);
      const files = ['a, #1.txt', 'b.txt'].map(name => ({
        uri: expect.any(String),
        name,
        isAccessTemporary: true,
      }));
      expect(listener.mock.calls).toEqual([
        [{ type: 'files', files, omittedCount: 0 }],
      ]);
    });

    test('a dropped file can be read', async () => {
      await subject.dropFiles(['b.txt']);
      const [{ uri }] = listener.mock.calls[0][0].files;
      expect([...(await subject.fileSystem.readRange(uri, 0, 1))]).toEqual([2]);
    });

    test('delivers nothing after unsubscribing', async () => {
      unsubscribe();
      await subject.dropFiles(['b.txt']);
      expect(listener).not.toHaveBeenCalled();
    });
  });
}
