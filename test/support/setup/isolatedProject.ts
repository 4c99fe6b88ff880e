import { randomUUID } from 'node:crypto';

import { registerAdminProject } from './adminProject';

// A project id per test file lets files run in parallel, and no emulated trigger fires for it.
registerAdminProject(`demo-${randomUUID().slice(0, 8)}`);
