import { connectToEmulators } from '../../dev/cli/emulatorAdmin';

// Module scope connects once per worker, however many spec files import this.
connectToEmulators();

export { seedBackend } from '../../dev/cli/seedBackend';
