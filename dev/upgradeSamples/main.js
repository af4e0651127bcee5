import { setMaxListeners } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createUsedHousehold } from '../../server/test/hosting/usedHousehold.js';
import { describeUsedPhone } from './usedPhone.js';

// Node takes the many parts that wait for one sign-in's end for a leak.
setMaxListeners(100);

const { version } = JSON.parse(await readFile('server/package.json'));
const folder = `dev/upgradeSamples/versions/${version}`;
await mkdir(folder, { recursive: true });

const save = (name, value) =>
  writeFile(`${folder}/${name}.json`, `${JSON.stringify(value, null, 2)}\n`);

const household = await createUsedHousehold();
await save('export', (await household.kitchen.get('/api/account/export')).body);
await household.backUp(`${folder}/database.dump`).finally(household.close);
await save('device', await describeUsedPhone());
console.log(`Wrote ${folder}. Every later version must open it.`);
// The app's query cache holds timers for minutes.
process.exit(0);
