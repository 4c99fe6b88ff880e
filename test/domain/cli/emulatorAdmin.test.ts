import '../../../dev/functions/index';

import { connectToEmulators } from '../../../dev/cli/emulatorAdmin';

it('connects after dev/functions has initialized the default Admin app', () => {
  expect(connectToEmulators).not.toThrow();
});
