import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSnapshots } from '../dev/replay/buildSnapshots';

const OUTPUT_DIRECTORY = path.join(__dirname, '../data/snapshots');

for (const [name, snapshot] of Object.entries(buildSnapshots())) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), `${JSON.stringify(snapshot)}\n`);
}
