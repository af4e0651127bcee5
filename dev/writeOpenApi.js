import { writeFile } from 'node:fs/promises';
import { startTestServer } from '../server/test/support/testServer.js';
import { OPEN_API_FILE, describeApi } from './openApi.js';

const server = await startTestServer();
await writeFile(OPEN_API_FILE, await describeApi(server));
await server.close();
