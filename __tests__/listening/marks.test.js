import { ALBUMS, ARTISTS, TRACKS } from '../../dev/standIn/cannedLibrary.js';
import { createTraveller, json } from '../downloads/support/traveller.js';
import { settle } from '../support/standInDevice.js';

const [[track], [album], [artist]] = [TRACKS, ALBUMS, ARTISTS];

describe('marks', () => {
  let phone;
  beforeEach(async () => {
    phone = await createTraveller();
  });
  const marks = () => phone.listener.marks;
  const hearFromServer = async answer => {
    phone.answer(/marks/, () => json(answer));
    await phone.listener.api.get('/marks/recent').then(settle);
  };
  const restartOffline = async () => {
    await phone.setNetwork({ connected: false });
    await phone.wait(60 * 24 * 3_600_000);
    await phone.restart();
  };

  it('made offline show at once, outlive a restart, and then go out in order', async () => {
    await phone.setNetwork({ connected: false });
    marks().track.rating.set(track, 80);
    marks().artist.liked.set(artist, true);
    marks().track.rating.set(track, null);
    await restartOffline();
    expect(marks().track.rating.get({ ...track, rating: 40 })).toBeNull();
    expect(marks().artist.liked.get(artist)).toBe(true);
    expect(marks().album.liked.get({ ...album, id: artist.id })).toBe(false);

    await phone.setNetwork({ connected: true });
    expect(phone.standIn.events()).toMatchObject([
      { subject: 'track', subjectId: track.id, field: 'rating', value: 80 },
      { subject: 'artist', subjectId: artist.id, field: 'liked', value: true },
      { subject: 'track', subjectId: track.id, field: 'rating', value: null },
    ]);
  });

  it('yield to the server once it has heard of them', async () => {
    marks().album.rating.set(album, 100);
    await settle();
    await phone.listener.api.get('/albums').then(settle);
    expect(marks().album.rating.get({ ...album, rating: 60 })).toBeNull();
  });

  it('from another device stay with the downloads offline', async () => {
    await phone.download({ album });
    await hearFromServer({
      tracks: [{ id: track.id, rating: 60, resumeMs: 30_000 }],
      albums: [{ id: album.id, liked: true }],
    });
    await restartOffline();

    const { page, lookUp } = phone.listener.library.source.named.downloads;
    const liked = async kind =>
      (await page(kind, { liked: true, limit: 9 })).items;
    expect(await liked('albums')).toMatchObject([{ id: album.id }]);
    expect(await liked('artists')).toEqual([]);
    expect(await lookUp([track.id])).toMatchObject([
      { rating: 60, resumeMs: 30_000 },
    ]);
  });

  it('count a play that the server has yet to hear of', async () => {
    await phone.download({ track });
    await phone.setNetwork({ connected: false });
    phone.listener.player.playTracks([track]);
    await phone.wait(track.durationMs + 1000);
    await phone.restart();
    expect(marks().track.playCount.get(track)).toBe(1);
    expect(marks().track.lastPlayedAt.get(track)).toEqual(expect.any(String));
  });
});
