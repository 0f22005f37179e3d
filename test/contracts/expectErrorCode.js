export function expectErrorCode(promise, expectedCode) {
  return expect(promise).rejects.toMatchObject({ code: expectedCode });
}
