/** `createSubject` returns `{ openStore }` over empty storage. */
export function describeStoreContract(createSubject) {
  describe('store contract', () => {
    let openStore;
    let store;

    beforeEach(async () => {
      ({ openStore } = await createSubject());
      store = openStore('first');
    });

    test('returns undefined for a missing key', () => {
      expect(store.getString('missing')).toBeUndefined();
    });

    test('returns the last value written', () => {
      store.setString('key', 'old');
      store.setString('key', 'naïve 📁');
      expect(store.getString('key')).toBe('naïve 📁');
    });

    test('shares values between handles of one storeId', () => {
      store.setString('key', 'value');
      expect(openStore('first').getString('key')).toBe('value');
    });

    test('separates the values of different storeIds', () => {
      store.setString('key', 'value');
      expect(openStore('second').getString('key')).toBeUndefined();
    });

    test('removeKey removes only that key', () => {
      store.setString('removed', '1');
      store.setString('kept', '2');
      store.removeKey('removed');
      expect(store.getString('removed')).toBeUndefined();
      expect(store.getString('kept')).toBe('2');
    });

    test('trimStore keeps the values', () => {
      store.setString('key', 'value');
      store.trimStore();
      expect(store.getString('key')).toBe('value');
    });

    test('deleteStore removes the values of that store only', () => {
      store.setString('key', '1');
      openStore('second').setString('key', '2');
      store.deleteStore();
      expect(openStore('first').getString('key')).toBeUndefined();
      expect(openStore('second').getString('key')).toBe('2');
    });

    test('a handle stays usable after deleteStore', () => {
      store.setString('key', 'old');
      openStore('first').deleteStore();
      store.setString('key', 'new');
      expect(openStore('first').getString('key')).toBe('new');
    });
  });
}
