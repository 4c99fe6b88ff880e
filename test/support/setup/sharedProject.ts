import { DEV_PROJECT_ID } from '../../../dev/emulators';
import { registerAdminProject } from './adminProject';

// The Functions emulator serves this project only, so its test files run one at a time.
registerAdminProject(DEV_PROJECT_ID);
