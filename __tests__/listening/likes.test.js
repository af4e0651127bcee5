import { TRACKS } from '../../dev/standIn/cannedLibrary.js';
import {
  createTraveller,
  json,
  refusal,
} from '../downloads/support/traveller.js';
import { settle } from '../support/standInDevice.js';

const [track] = TRACKS;

describe('a like', () => {
  let phone;
  beforeEach(async () => {
    phone = await createTraveller();
  });
  const isLiked = () => phone.listener.likes.isLiked(track);
  const toggle = () => phone.listener.likes.toggle(track);
  // The stand-in lists every track as not liked.
  const openAlbum = () => phone.listener.api.get('/albums/1').then(settle);

  it('shows at once and outlives a restart offline', async () => {
    await phone.setNetwork({ connected: false });
    toggle();
    expect(isLiked()).toBe(true);
    await phone.wait(60 * 24 * 3_600_000);
    await phone.restart();
    expect(isLiked()).toBe(true);
  });

  it('of many tracks is one write to each table, and reaches the server in order', async () => {
    await phone.setNetwork({ connected: false });
    const write = jest.spyOn(phone.listener.platform.records, 'write');
    phone.listener.likes.toggleAll(TRACKS);
    expect(write).toHaveBeenCalledTimes(2);
    toggle();
    await phone.setNetwork({ connected: true });
    expect(phone.standIn.events()).toMatchObject([
      ...TRACKS.map(({ id }) => ({ kind: 'like', trackId: id })),
      { kind: 'unlike', trackId: track.id },
    ]);
  });

  it('stands against the server until the server has heard of it', async () => {
    phone.answer(/^\/events/, () => refusal(500, 'internal'));
    toggle();
    await openAlbum();
    expect(isLiked()).toBe(true);
  });

  it('stands against an answer that set out before it', async () => {
    let release;
    phone.answer(/albums/, ({ usual }) =>
      new Promise(resolve => (release = resolve)).then(usual),
    );
    const opening = openAlbum();
    toggle();
    await settle();
    release();
    await opening;
    expect(isLiked()).toBe(true);
  });

  it('yields for good once the server says otherwise', async () => {
    toggle();
    await settle();
    await openAlbum();
    expect(isLiked()).toBe(false);
    await phone.restart();
    expect(isLiked()).toBe(false);
  });

  it('from another device reaches old copies of the track, downloaded ones too', async () => {
    await phone.download({ track });
    phone.answer(/albums/, () => json({ tracks: [{ ...track, liked: true }] }));
    await openAlbum();
    expect(isLiked()).toBe(true);
    await phone.setNetwork({ connected: false });
    await phone.restart();
    expect(phone.listener.likes.isLiked(phone.downloads.tracks.get()[0])).toBe(
      true,
    );
  });

  it('is dated before the unlike that follows, even if the clock goes back', async () => {
    toggle();
    await phone.wait(-3_600_000);
    toggle();
    await settle();
    const [like, unlike] = phone.standIn.events();
    expect(unlike.kind).toBe('unlike');
    expect(Date.parse(unlike.at)).toBeGreaterThan(Date.parse(like.at));
  });
});
