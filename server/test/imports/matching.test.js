import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { pairListens } from '../../src/imports/listens.js';
import { createDescriber } from '../../src/imports/match/describe.js';
import { judge } from '../../src/imports/match/rules.js';

const SONG = { title: 'Night Ferry', artist: 'The Kilns', album: 'Crossings' };
const FILE = {
  durationMs: 200_000,
  sizeBytes: 5000,
  path: 'Kilns/Crossings/CD1/01 Night Ferry.flac',
};

/** Each side is given by how it differs from SONG. Gives the place of the match, or why there is none. */
function outcome(named, library = [{}], { sizesAreTelling = true } = {}) {
  const describeTrack = createDescriber();
  const wanted = describeTrack({ ...SONG, ...named });
  const tracks = library.map(track =>
    describeTrack({ ...SONG, ...FILE, ...track }),
  );
  const sharing = field =>
    tracks.filter(
      (track, place) =>
        named[field] && { ...FILE, ...library[place] }[field] === named[field],
    );
  const { verdict, doubt, found } = judge(wanted, {
    byId: [],
    byMbid: sharing('mbid'),
    bySize: sharing('sizeBytes'),
    byPath: named.path ? tracks : [],
    bySong: tracks.filter(({ song }) => song === wanted.song),
    sizesAreTelling,
  });
  return verdict === 'matched'
    ? `${found.map(track => tracks.indexOf(track))}`
    : (doubt ?? verdict);
}

const UNNAMED = { title: 'Track 01', artist: 'Unknown', album: 'Unknown' };
const TWO_ALBUMS = [{ album: 'Best Of' }, {}];

const CASES = {
  'case, accents and punctuation': [
    '0',
    { title: 'NÏGHT-FERRY!', artist: 'kilns, the' },
  ],
  'a remaster after a dash': ['0', { title: 'Night Ferry - 2011 Remaster' }],
  'a remaster with a comma': ['0', { title: 'Night Ferry (Remastered, 2011)' }],
  'a remaster in the library': [
    '0',
    {},
    [{ title: 'Night Ferry [Remastered 2009]' }],
  ],
  'a guest in the title': [
    '0',
    { title: 'Night Ferry (feat. Zoë) - Remastered' },
  ],
  'a guest in the credit': [
    '0',
    { album: 'Other' },
    [{ artist: 'The Kilns ft. Zoë' }],
  ],
  'a credit joined another way': [
    '0',
    { artist: 'Zoë, Ira', album: 'Other' },
    [{ artist: 'Zoe & Ira' }],
  ],
  'a single of an album track': ['0', { album: 'Night Ferry - Single' }],
  'a deluxe edition among two albums': [
    '1',
    { album: 'Crossings (Deluxe Edition)' },
    TWO_ALBUMS,
  ],
  'two albums and no way to choose': [
    'several',
    { album: undefined },
    TWO_ALBUMS,
  ],
  'two of one name, by length': [
    '1',
    { durationMs: 91_000 },
    [{}, { durationMs: 90_000 }],
  ],
  'a live take beside the studio one': [
    '1',
    { title: 'Night Ferry - Live' },
    [{}, { title: 'Night Ferry (Live)' }],
  ],
  'a live take that is not there': ['title', { title: 'Night Ferry (Live)' }],
  'a remastered live take': [
    'title',
    { title: 'Night Ferry - Live / Remastered' },
  ],
  'a remix': ['title', {}, [{ title: 'Night Ferry (Ira Remix)' }]],
  'a live take in the brackets of a guest': [
    'title',
    { title: 'Night Ferry (feat. Zoë - Live)' },
  ],
  'a remix after a guest': ['title', { title: 'Night Ferry ft. Zoë Remix' }],
  'a live album with plain titles': ['album', { album: 'Live at the Docks' }],
  "another album's intro": [
    'album',
    { title: 'Intro', album: 'Other' },
    [{ title: 'Intro' }],
  ],
  'another length': ['length', { durationMs: 248_000 }],
  'a part numbered another way': [
    'title',
    { title: 'Ferry Pt. 1' },
    [{ title: 'Ferry, Part One' }],
  ],
  'another key': [
    'missing',
    { title: 'Waltz in C#' },
    [{ title: 'Waltz in C' }],
  ],
  "another artist's song of that name": [
    'missing',
    { artist: 'Ira', album: 'Other' },
  ],
  'an id with no name in common': [
    '1',
    { ...UNNAMED, mbid: 'b' },
    [{ mbid: 'a' }, { mbid: 'b' }],
  ],
  'size and length alone': [
    '0',
    { ...UNNAMED, sizeBytes: 5000, durationMs: 200_000 },
  ],
  'size and length where many files share both': [
    'missing',
    { ...UNNAMED, sizeBytes: 5000, durationMs: 200_000 },
    [{}],
    { sizesAreTelling: false },
  ],
  'the whole path, whatever the tags': [
    '0',
    { ...UNNAMED, path: `D:/Music/${FILE.path}` },
  ],
  'a path that only ends alike': [
    'artist',
    {
      artist: 'Ira',
      album: 'Other',
      path: 'Ira/Other/CD1/01 Night Ferry.flac',
    },
  ],
  'one part of a divided file': [
    '1',
    { path: FILE.path },
    [{ title: 'Dawn' }, {}],
  ],
  'all of a divided file': [
    '0,1',
    { title: undefined, path: FILE.path },
    [{ title: 'Dawn' }, {}],
  ],
};

describe('matching a track', () => {
  for (const [name, [expected, ...given]] of Object.entries(CASES)) {
    it(name, () => assert.equal(outcome(...given), expected));
  }
});

describe('pairing listens', () => {
  const LENGTH_MS = 200_000;
  const starts = fc
    .array(fc.constantFrom(0, 1000, 90_000, 86_400_000))
    .map(pauses =>
      pauses.reduce(
        (all, pause) => [...all, all.at(-1) + LENGTH_MS + pause],
        [1e12],
      ),
    );
  const timings = fc.constantFrom(
    at => at,
    at => at - (at % 60_000),
    at => at + LENGTH_MS,
  );
  const timed = (all, timing) => all.map(at => ({ at: timing(at) }));

  it('finds nothing new in the same plays, however each source times them', () =>
    fc.assert(
      fc.property(starts, timings, timings, (all, one, other) => {
        assert.deepEqual(
          pairListens(timed(all, one), timed(all, other), LENGTH_MS).fresh,
          [],
        );
      }),
      { seed: 1 },
    ));

  it('finds just the plays that a later export adds, also on repeat', () =>
    fc.assert(
      fc.property(starts, fc.nat(10), timings, (all, known, timing) => {
        const listens = timed(all, timing);
        const { fresh } = pairListens(
          listens,
          timed(all.slice(0, known), timing),
          LENGTH_MS,
        );
        assert.deepEqual(fresh, listens.slice(known));
      }),
      { seed: 1 },
    ));
});
