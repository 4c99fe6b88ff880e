import functions from '../../functions/src/index';

it('names a missing parameter at the first invocation of a production function', async () => {
  const invocation = functions.onDisplayNameChanged({ document: 'users/user-1' });

  await expect(invocation).rejects.toThrow('PUBLIC_BASE_URL');
});
