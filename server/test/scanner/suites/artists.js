import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { writeInto, writeMusic } from '../../support/music.js';
import { albumOf, picture, titlesOf } from '../scannedLibrary.js';

const mbid = digit =>
  '11111111-2222-4333-8444-555555555555'.replaceAll('1', digit);
const withId = digit => ({ tags: { MUSICBRAINZ_ARTISTID: mbid(digit) } });
const record = (artist, album, more) => albumOf(artist, album, [album], more);
const inFolder = (folder, tracks) =>
  tracks.map(track => ({ ...track, path: `${folder}/${track.path}` }));
const duo = tags =>
  record('Ash & Elm', 'Grove', { albumArtist: 'Ash & Elm', tags });

export function describeArtists(library) {
  const pages = async () =>
    Promise.all(
      (await library.list('artists')).map(({ id }) =>
        library.get(`artists/${id}`),
      ),
    );
  const ownAlbums = async () =>
    (await pages())
      .map(
        ({ name, albums }) =>
          `${name}: ${titlesOf(albums.filter(({ own }) => own)).sort()}`,
      )
      .sort();
  const mark = async title => {
    const { artistId: target } = await library.track(title);
    await library.owner.post('/api/wave/keep-outs', { kind: 'artist', target });
    await library.owner.put(`/api/artists/${target}/like`);
    return target;
  };
  const namesOf = items => items.map(({ name }) => name).sort();
  /** Those who are kept out, who must also be the ones that are liked. */
  async function marked() {
    const names = namesOf(await library.list('wave/keep-outs'));
    const artists = await library.list('artists');
    assert.deepEqual(namesOf(artists.filter(({ liked }) => liked)), names);
    return names;
  }
  const successors = async id =>
    namesOf((await library.get(`artists/${id}/successors`)).artists);

  describe('who an artist is', () => {
    it('tells namesakes apart by id, and gives an album without one to its neighbour', async () => {
      await library.scan([
        ...inFolder('Techno', record('Ash', 'Bootleg')),
        ...inFolder('Folk', record('Ash', 'Barley', withId(1))),
      ]);
      assert.deepEqual(await ownAlbums(), ['Ash: Barley,Bootleg']);
      await library.scan(
        inFolder('Techno', record('Ash', 'Voltage', withId(6))),
      );
      assert.deepEqual(await ownAlbums(), [
        'Ash: Barley',
        'Ash: Bootleg,Voltage',
      ]);
    });

    it('knows one artist under two names by their id', async () => {
      await library.scan([
        ...record('A. Ash', 'Early', withId(1)),
        ...albumOf('Ash', 'Late', ['One', 'Two'], withId(1)),
      ]);
      assert.deepEqual(await ownAlbums(), ['Ash: Early,Late']);
    });

    for (const tags of [
      { ALBUMARTISTS: ['Ash', 'Elm'] },
      { ARTISTS: ['Ash', 'Elm'] },
      { MUSICBRAINZ_ALBUMARTISTID: `${mbid(1)}/${mbid(6)}` },
    ]) {
      it(`gives a duo's album to both by ${Object.keys(tags)}`, async () => {
        await library.scan(duo(tags));
        assert.deepEqual(await ownAlbums(), ['Ash: Grove', 'Elm: Grove']);
      });
    }

    it('sorts each artist of a credit by their own part of its sort name', async () => {
      const tags = {
        ARTISTS: ['Green Yew', 'White Ash'],
        ARTISTSORT: 'Yew, Green & Ash, White',
      };
      await library.scan([
        ...record('Green Yew & White Ash', 'Grove', { tags }),
        ...record('Oak', 'Bark'),
      ]);
      const names = async () =>
        (await library.list('artists')).map(({ name }) => name);
      assert.deepEqual(await names(), ['White Ash', 'Oak', 'Green Yew']);
      await library.scan(
        record('Green Yew & White Ash', 'Grove', {
          tags: { ARTISTS: tags.ARTISTS },
        }),
      );
      assert.deepEqual(await names(), ['Green Yew', 'Oak', 'White Ash']);
    });
  });

  describe('an artist who is split or renamed', () => {
    it('stays kept out as both halves of a duo, and under a later name', async () => {
      await library.scan(duo());
      const id = await mark('Grove');
      await library.scan(duo({ ARTISTS: ['Ash', 'Elm'] }));
      assert.deepEqual(await marked(), ['Ash', 'Elm']);
      await library.scan(duo({ ARTISTS: ['Ash', 'Fir'] }));
      assert.deepEqual(await marked(), ['Ash', 'Fir']);
      assert.deepEqual(await successors(id), ['Ash', 'Fir']);
    });

    it('has a kept-out album listed under its new names', async () => {
      const [track] = record('Ash', 'Barley');
      await library.scan([track]);
      const { albumId: target } = await library.track('Barley');
      await library.owner.post('/api/wave/keep-outs', {
        kind: 'album',
        target,
      });
      await library.scan([{ ...track, artist: 'Rowan', album: 'Rye' }]);
      const [{ name, detail }] = await library.list('wave/keep-outs');
      assert.deepEqual([name, detail], ['Rye', 'Rowan']);
    });

    it('gets the marks that a device made offline under the old names, as does a joined album', async () => {
      const [one, other] = [...duo(), ...record('Ash & Elm', 'Grvoe')];
      await library.scan([one, other]);
      const [{ artistId, albumId }, misspelt] = await library.list('tracks');
      const [mended] = duo({ ARTISTS: ['Ash', 'Elm'] });
      await library.scan([
        mended,
        { ...mended, path: other.path, title: other.title, number: 2 },
      ]);
      const events = [
        ['artist', artistId, 'liked', true],
        ['album', albumId, 'liked', true],
        ['album', misspelt.albumId, 'rating', 80],
      ].map(([subject, subjectId, field, value]) => ({
        id: randomUUID(),
        kind: 'mark',
        at: new Date(),
        subject,
        subjectId,
        field,
        value,
      }));
      const { body } = await library.owner.post('/api/events', { events });
      assert.deepEqual(body, { accepted: 3, duplicates: 0, rejected: 0 });
      assert.deepEqual(namesOf(await library.list('artists?liked=true')), [
        'Ash',
        'Elm',
      ]);
      assert.deepEqual(
        (await library.albums()).map(({ liked, rating }) => [liked, rating]),
        [[true, 80]],
      );
    });

    it('stays kept out as both namesakes', async () => {
      await library.scan([
        ...record('Ash', 'Barley'),
        ...record('Ash', 'Voltage'),
      ]);
      await mark('Barley');
      await library.scan([
        ...record('Ash', 'Barley', withId(1)),
        ...record('Ash', 'Voltage', withId(6)),
      ]);
      assert.deepEqual(await marked(), ['Ash', 'Ash']);
    });

    it('takes nobody along for a corrected track or a namesake’s new album', async () => {
      await library.scan([
        ...record('Ash', 'Barley', withId(1)),
        ...record('Ash', 'Stray'),
      ]);
      await library.scan(
        inFolder('Techno', record('Ash', 'Voltage', withId(6))),
      );
      const id = await mark('Barley');
      await library.scan([
        ...record('Ash', 'Stray', { artist: 'Elm' }),
        ...inFolder('Techno', record('Ash', 'Bootleg')),
      ]);
      assert.deepEqual([await marked(), await successors(id)], [['Ash'], []]);
    });
  });

  describe("an artist's own files", () => {
    const nfo = text =>
      `<?xml version="1.0"?>\n<artist><biography>${text}</biography><album><title>Elm</title></album></artist>\nhttp://example.com`;

    it('give the picture and biography, and take them away again', async () => {
      await library.scan([
        ...record('Ash', 'Barley'),
        ...inFolder('Ash', duo({ ARTISTS: ['Elm', 'Ash'] })),
      ]);
      await library.write('Ash/Artist.JPG', await picture('red'));
      await library.write(
        'Ash/artist.nfo',
        nfo('[B]Reeds[/B] &amp; strings & more.[CR]Since 1990.'),
      );
      await library.scan();
      const [ash, elm] = await pages();
      assert.equal(ash.biography, 'Reeds & strings & more.\n\nSince 1990.');
      assert.equal((await library.owner.get(ash.artworkUrl)).status, 200);
      assert.deepEqual([elm.biography, elm.artworkUrl], [null, null]);

      await library.remove('Ash/Artist.JPG');
      await library.write('Ash/artist.nfo', 'Not XML');
      await library.scan();
      const [bare] = await pages();
      assert.deepEqual([bare.biography, bare.artworkUrl], [null, null]);
      assert.deepEqual(Object.keys(await library.problems()), [
        'Ash/artist.nfo',
      ]);
    });

    it('show only to those who have their music folder', async () => {
      await writeMusic(library.extraDir, record('Ash', 'Private'));
      await writeInto(library.extraDir, 'Ash/artist.nfo', nfo('A secret.'));
      await writeInto(library.extraDir, 'Ash/artist.jpg', await picture('red'));
      await library.scan(record('Ash', 'Barley'));
      const [{ id, biography }] = await pages();
      const member = await library.server.addUser();
      const { body } = await member.get(`/api/artists/${id}`);
      assert.deepEqual(
        [biography, body.biography, body.artworkUrl],
        ['A secret.', null, null],
      );
    });
  });
}
