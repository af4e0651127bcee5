import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSegmentHeader } from '../../../protocol/segments.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { spawnServer } from '../support/serverProcess.js';
import { writeFfmpegWithoutAac } from './faultyFfmpeg.js';
import { startMediaServer } from './mediaServer.js';
import { encode } from './testSignals.js';

test(
  'a missing AAC decoder is named at start, and AAC still plays to its end',
  needsFfmpeg,
  async t => {
    const media = await startMediaServer(folder =>
      encode(folder, new Float32Array(4 * 44_100), 'song.m4a'),
    );
    const server = spawnServer({
      ...media.server.variables,
      FFMPEG_PATH: await writeFfmpegWithoutAac(media.scratch),
    });
    t.after(() => server.stop().then(media.close));

    await server.printed(/lacks these decoders.*: aac\. Install/);
    const ending = await fetch(
      (await server.url()) +
        media.pathOf('song.m4a', 'segments/0-8?packets=true'),
      { headers: { authorization: `Bearer ${media.member.token}` } },
    );
    assert.equal(ending.status, 200);
    assert.ok(readSegmentHeader(await ending.arrayBuffer()).isLast);
  },
);
