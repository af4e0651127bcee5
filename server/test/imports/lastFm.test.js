import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { after, describe, it } from 'node:test';
import pickBy from 'lodash/pickBy.js';
import { readSource } from '../../src/imports/read/readSource.js';
import { headerlessCsv, lastFmCsv, lastFmPage, zipOf } from './exports.js';
import { CAFE, FERRY, PLUM, march } from './listener.js';

const dir = await mkdtemp(`${tmpdir()}/woodnote-exports-`);
after(() => rm(dir, { recursive: true }));

async function listensIn(content) {
  const upload = { dir, path: `${dir}/upload`, name: 'scrobbles' };
  await writeFile(upload.path, content);
  const { entries } = await readSource(null, { upload }, () => {});
  return entries
    .flatMap(({ names, listens }) =>
      listens.map(({ at }) => ({
        ...pickBy(names),
        at: at && new Date(at).toISOString(),
      })),
    )
    .sort((one, other) => one.at.localeCompare(other.at));
}

const LISTENS = [
  { ...FERRY, at: march(5) },
  { ...CAFE, at: march(25, '09:05:00') },
];
const page = lastFmPage([PLUM, ...LISTENS]);
const resaved = (...times) =>
  LISTENS.map(
    ({ artist, album, title }, row) =>
      `${artist};${album};${title};${times[row]}\r\n`,
  ).join('');

const FORMS = {
  'a CSV with a header': lastFmCsv(LISTENS),
  'a CSV without one': headerlessCsv(LISTENS),
  'a list of pages': JSON.stringify([page]),
  'one page': JSON.stringify(page),
  'pages of one track': JSON.stringify(page.track.map(track => ({ track }))),
  'a list of tracks': JSON.stringify(page.track),
  'a list of tracks for each page': JSON.stringify([page.track]),
  'a list of answers': JSON.stringify([{ recenttracks: page }], null, 2),
  'one answer after a byte-order mark': `\ufeff${JSON.stringify({ recenttracks: page })}`,
  'a title and empty rows': `\ufeffMy scrobbles,,\n,,\n${lastFmCsv(LISTENS)},,,,,,,\n\n`,
  'Unix times that a spreadsheet rounded': lastFmCsv(LISTENS).replace(
    /^\d+/gm,
    '1.61497E+09',
  ),
  'UTF-16 with tabs': Buffer.from(
    `\ufeff${resaved('2021-03-05 18:40', '2021-03-25 09:05').replaceAll(';', '\t')}`,
    'utf16le',
  ),
  'German dates': resaved('05.03.2021 18:40', '25.03.2021 09:05'),
  'British dates': resaved('05/03/2021 18:40', '25/03/2021 09:05'),
  'American dates': resaved('3/5/21 6:40 PM', '3/25/21 9:05 AM'),
  "a spreadsheet's own numbers": resaved('44260,77777778', '44280,37847222'),
};

describe("Last.fm's listens", () => {
  for (const [form, content] of Object.entries(FORMS)) {
    it(`are the same from ${form}`, async () =>
      assert.deepEqual(await listensIn(content), LISTENS));
  }

  it('keep accents that first come far into a file', async () => {
    const csv = lastFmCsv([...Array(3000).fill(LISTENS[0]), LISTENS[1]]);
    for (const content of [
      csv,
      Buffer.from(csv, 'latin1'),
      await zipOf({ csv }),
    ]) {
      assert.deepEqual((await listensIn(content)).at(-1), LISTENS[1]);
    }
  });

  it('are read from a long file with no accent at all', async () => {
    const listens = Array(3000).fill(LISTENS[0]);
    assert.deepEqual(
      await listensIn(await zipOf({ csv: lastFmCsv(listens) })),
      listens,
    );
  });

  it('are refused where the day and the month cannot be told apart', () =>
    assert.rejects(
      listensIn(resaved('05/03/2021 18:40', '06/03/2021 09:05')),
      /“05\/03\/2021 18:40” in row 1 may have/,
    ));

  it('are refused where a time cannot be read', () =>
    assert.rejects(
      listensIn(resaved('05 Mar 2021 18:40', '#####')),
      /“#####” in row 2 is not a date/,
    ));

  it('get no date where Last.fm has none', async () => {
    for (const content of [
      lastFmCsv([{ ...FERRY, at: '1970-01-01T00:00:07Z' }]),
      `${FERRY.artist};${FERRY.album};${FERRY.title};25569`,
    ]) {
      assert.deepEqual(await listensIn(content), [{ ...FERRY, at: undefined }]);
    }
  });
});
