/**
 * `createSubject` returns `{ photoPermission }` in the state of a new install,
 * and `setUserResponse(status)`, which sets the result of the system prompt.
 */
export function describePhotoPermissionContract(createSubject) {
  describe('photoPermission contract', () => {
    test('starts as undetermined', async () => {
      const { photoPermission } = await createSubject();
      expect(await photoPermission.getStatus()).toBe('undetermined');
    });

    test.each(['granted', 'refused'])(
      'returns and keeps the response %s',
      async status => {
        const { photoPermission, setUserResponse } = await createSubject();
        setUserResponse(status);
        expect(await photoPermission.requestAccess()).toBe(status);
        expect(await photoPermission.getStatus()).toBe(status);
      },
    );
  });
}
