import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { isInSeason } from '../../../protocol/defaultKeepOuts.js';
import { meansChristmas } from '../../../protocol/genreMeanings.js';
import { startSharedServer } from '../support/sharedServer.js';
import { seedRandom } from './seedRandom.js';
import { distinct, listenerOf } from './styles.js';
import { eventOf, idsOf, nextBatch, send, startWave } from './waveLibrary.js';

beforeEach(seedRandom);

const idsIn = tracks => distinct(tracks.map(({ id }) => id));
const playlistOf = async (user, tracks) => ({
  inPlaylist: {
    id: (
      await user.post('/api/playlists', {
        name: 'List',
        trackIds: idsIn(tracks),
      })
    ).body.id,
  },
});

const server = await startSharedServer();

describe('a wave held to rules', () => {
  it('never leaves them, as it widens or when they are used up', async () => {
    const user = await listenerOf(server);
    const rules = { is: { genre: 'Furnace' } };
    const batches = [
      await startWave(user, { mood: 'calm', character: 'familiar', rules }),
    ];
    while (batches.length < 6) {
      batches.push(await nextBatch(user, batches.at(-1)));
    }
    const played = batches.flatMap(idsOf);
    assert.equal(played.length, 60);
    assert.deepEqual(distinct(played), idsIn(user.inStyle('Furnace')));

    const fit = await user.get(
      `/api/wave/fit?character=familiar&rules=${JSON.stringify(rules)}`,
    );
    assert.deepEqual([fit.body.fitting, fit.body.allowed], [0, 24]);
  });

  it('follows a playlist and likes as they change', async () => {
    const user = await listenerOf(server, [{}, {}, {}, {}]);
    const [listed, liked] = user.tracks;
    const inList = await playlistOf(user, [listed]);
    const wave = await startWave(user, {
      rules: { any: [inList, { is: { loved: true } }] },
    });
    assert.deepEqual(distinct(idsOf(wave)), [listed.id]);

    await send(user, eventOf('like', liked));
    await user.delete(`/api/playlists/${inList.inPlaylist.id}`);
    assert.deepEqual(distinct(idsOf(await nextBatch(user, wave))), [liked.id]);
  });

  it('keeps to their limit, is empty where nothing fits, and refuses bad ones', async () => {
    const user = await listenerOf(
      server,
      ['c', 'a', 'b'].map(title => ({ title })),
    );
    const { tracks } = await startWave(user, {
      rules: { all: [], sort: 'title', limit: 2 },
    });
    assert.deepEqual(distinct(tracks.map(({ title }) => title)), ['a', 'b']);
    assert.deepEqual(
      idsOf(await startWave(user, { rules: { is: { genre: 'Polka' } } })),
      [],
    );
    assert.equal(
      (await startWave(user, { rules: { is: { colour: 'blue' } } })).error.code,
      'unknown_field',
    );
  });

  it('tells a device which of its downloads lie within', async () => {
    const user = await listenerOf(server, [{}, {}, {}]);
    const { body } = await user.post('/api/wave/within', {
      rules: await playlistOf(user, user.tracks.slice(0, 2)),
      trackIds: [...idsIn(user.tracks.slice(1)), '999999999999'],
    });
    assert.deepEqual(body, { trackIds: [user.tracks[1].id], asksFor: [] });
  });
});

describe('spoken word and Christmas music', () => {
  async function listenerOn(t, month, day) {
    const user = await listenerOf(server, [
      { title: 'song', artist: 'Crooner', genres: ['Jazz'] },
      { title: 'song', artist: 'Crooner', album: 'Later', genres: ['Jazz'] },
      {
        title: 'carol',
        artist: 'Crooner',
        album: 'Snow',
        genres: ['Jazz', 'Weihnachten'],
      },
      ...Array(8).fill({
        title: 'chapter',
        artist: 'Reader',
        genres: ['Hörbuch'],
      }),
    ]);
    await server.db.run(
      sql`update tracks set spoken = true where title = 'chapter'`,
    );
    t.mock.method(Date, 'now', () => new Date(2026, month - 1, day).getTime());
    return {
      ...user,
      hears: async request =>
        distinct(
          (await startWave(user, request)).tracks.map(({ title }) => title),
        ),
    };
  }

  it('stay out of every wave, with their counts, until let in', async t => {
    const user = await listenerOn(t, 7, 1);
    const letIn = (kind, value) =>
      user.put(`/api/wave/default-keep-outs/${kind}`, { letIn: value });
    assert.deepEqual(await user.hears(), ['song']);
    assert.equal((await user.get('/api/wave/offline')).body.items.length, 2);

    await letIn('christmas', true);
    await letIn('christmas', true);
    assert.deepEqual(await user.hears(), ['carol', 'song']);
    assert.deepEqual(
      (await user.get('/api/wave/default-keep-outs')).body.items,
      [
        { kind: 'spoken', trackCount: 8, letIn: false, inSeason: false },
        { kind: 'christmas', trackCount: 1, letIn: true, inSeason: false },
      ],
    );

    await letIn('christmas', false);
    await letIn('spoken', true);
    assert.deepEqual(await user.hears(), ['chapter', 'song']);
  });

  it('play where the rules or the seed ask for them', async t => {
    const user = await listenerOn(t, 7, 1);
    const [, , carol] = user.tracks;
    for (const [request, heard] of [
      [
        { rules: { is: { genre: ['Jazz', 'Weihnachten'] } } },
        ['carol', 'song'],
      ],
      [{ rules: { is: { genre: ['Jazz', 'Hörbuch'] } } }, ['chapter', 'song']],
      [{ rules: await playlistOf(user, [carol]) }, ['carol']],
      [{ seed: { kind: 'album', id: carol.albumId } }, ['carol', 'song']],
    ]) {
      assert.deepEqual(await user.hears(request), heard);
    }
  });

  it('stay out where the rules or the seed only happen to hold them', async t => {
    const user = await listenerOn(t, 7, 1);
    for (const request of [
      { rules: { is: { genre: 'Jazz' } } },
      { rules: { isNot: { genre: 'Christmas' } } },
      { rules: await playlistOf(user, user.tracks) },
      { seed: { kind: 'artist', id: user.tracks[0].artistId } },
      { seed: { kind: 'queue', trackIds: [user.tracks.at(-1).id] } },
    ]) {
      assert.deepEqual(await user.hears(request), ['song']);
    }
  });

  it('part in the season, from 16 November to 6 January', async t => {
    assert.deepEqual(await (await listenerOn(t, 12, 1)).hears(), [
      'carol',
      'song',
    ]);
    assert.deepEqual(
      ['11-15T23:59', '11-16T00:00', '01-06T23:59', '01-07T00:00'].map(time =>
        isInSeason('christmas', new Date(`2026-${time}`)),
      ),
      [false, true, true, false],
    );
  });

  it('tell Christmas by its genre in many languages', () => {
    const genres = `Christmas, Christmas: Pop, X-Mas, Holiday, Weihnachtslieder, Noël, Chants de Noël, Navidad, Música navideña,
      Villancicos, Natale, Musica natalizia, Natal, Kerstmuziek, Julmusik, Jul, Joululaulut, Kolędy, Vánoční, Рождество, クリスマス, 圣诞歌曲, 캐롤`;
    assert.deepEqual(
      genres.split(/,\s*/).filter(genre => !meansChristmas(genre)),
      [],
    );
    assert.deepEqual(
      [
        'Christian Rock',
        'Billie Holiday',
        'Carolina Beach Music',
        'Prenatal',
        'July',
        'Remix Masters',
      ].filter(meansChristmas),
      [],
    );
  });
});
