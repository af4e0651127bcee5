import { createServer } from 'node:http';
import { DEFAULT_PORT } from '../../protocol/server.js';
import { platformBasics } from '../../src/platform/basics.js';
import {
  DEMO_MUSIC_DIR,
  composeDemoMusic,
} from '../demoMusic/composeDemoMusic.js';
import { TEST_LOGIN_HINT } from '../testLogins.js';
import { createViteApp } from '../viteApp.js';
import { INVITE_CODE, MODES, createStandIn } from './standIn.js';
import { answerOverHttp } from './standInHttp.js';

const server = createServer();
const standIn = createStandIn(platformBasics.clock);
const [app] = await Promise.all([
  createViteApp(server, '', 'stand-in'),
  composeDemoMusic().everything,
]);

server.on('request', (request, response) => {
  const mode = MODES.find(each => request.url === `/stand-in/${each}`);
  if (mode) {
    standIn.setMode(mode);
    response.end(`The stand-in now gives: ${mode}\n`);
  } else if (request.url.startsWith('/api/')) {
    answerOverHttp(standIn, DEMO_MUSIC_DIR, request, response).catch(error =>
      response.destroy(error),
    );
  } else {
    app.handle(request, response);
  }
});

server.listen(process.env.PORT ?? DEFAULT_PORT, '127.0.0.1', () => {
  const url = `http://127.0.0.1:${server.address().port}`;
  console.log(`The stand-in is running at ${url}/
${TEST_LOGIN_HINT} The invite code is ${INVITE_CODE}.
To make it fail, open ${url}/stand-in/MODE, where MODE is one of: ${MODES.join(', ')}.`);
});
