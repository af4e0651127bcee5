import { TRACKS } from '../../dev/standIn/cannedLibrary.js';
import { enterDemo } from '../../src/account/accountApi.js';
import {
  STAND_IN_URL,
  createStandInDevice,
  launch,
  settle,
  signIn,
} from '../support/standInDevice.js';

describe('the account', () => {
  let platform;
  let standIn;
  let requests;
  let services;
  let account;
  const setConnected = async connected => {
    platform.network.merge({ connected });
    await settle();
  };

  beforeEach(async () => {
    ({ platform, standIn, requests } = createStandInDevice());
    services = await launch(platform);
    ({ account } = services);
  });

  it('comes back signed in after a restart, with no network', async () => {
    await signIn(services);
    await setConnected(false);
    const listener = (await launch(platform)).account.listener.get();
    expect(listener.user.username).toBe('member');
    expect(listener.reachability.online.get()).toBe(false);
  });

  it('keeps the token in the secrets alone', async () => {
    await signIn(services);
    expect(
      platform.keyValue.keys().map(platform.keyValue.get).join(),
    ).not.toContain('token');
    await platform.secrets.remove('stand-in');
    expect((await launch(platform)).account.listener.get()).toBeNull();
  });

  it('on a 401 drops the token, keeps the server, and holds unsent events for that user alone', async () => {
    const listener = await signIn(services);
    standIn.setMode('401');
    listener.likes.toggle(TRACKS[0]);
    await settle();
    expect(account.listener.get()).toBeNull();
    expect(await platform.secrets.get('stand-in')).toBeNull();
    expect(account.servers.get().list).toMatchObject([{ url: STAND_IN_URL }]);

    standIn.setMode('normal');
    await signIn(services, 'owner');
    expect(standIn.events()).toEqual([]);
    await signIn(services, 'member');
    expect(standIn.events()).toMatchObject([
      { kind: 'like', trackId: TRACKS[0].id },
    ]);
  });

  it("goes offline, still signed in, on a 401 that is some other machine's page", async () => {
    const listener = await signIn(services);
    platform.fetch = async () =>
      new Response('<h1>Log in</h1>', { status: 401 });
    expect(await listener.reachability.check()).toBe(false);
    await settle();
    expect(account.listener.get()).toBe(listener);
  });

  it('works until the app ends, and says so, where the keystore fails', async () => {
    await signIn(services, 'owner');
    const fail = () => Promise.reject(new Error('Keystore operation failed'));
    Object.assign(platform.secrets, { set: fail, remove: fail });
    expect((await signIn(services, 'member')).user.role).toBe('member');
    expect(services.toasts.current.get().text).toBe('account:notRemembered');
    expect((await launch(platform)).account.listener.get()).toBeNull();

    platform.secrets.get = fail;
    await account.signOut();
    expect(account.listener.get()).toBeNull();
  });

  it('does not switch to a server whose token the keystore lost', async () => {
    const listener = await signIn(services);
    await platform.secrets.remove('stand-in');
    expect(await account.switchServer('stand-in')).toBe(false);
    expect(account.listener.get()).toBe(listener);
  });

  it('keeps nothing of a guest who then signs in as a member', async () => {
    await account.signIn(STAND_IN_URL, enterDemo);
    account.listener.get().likes.toggle(TRACKS[0]);
    await signIn(services);
    expect(
      platform.keyValue.keys().filter(key => key.includes('guest')),
    ).toEqual([]);
    expect(account.servers.get().list).toMatchObject([{ isDemo: false }]);
  });

  it('stays signed in on a 403', async () => {
    const { api } = await signIn(services);
    standIn.setMode('403');
    await expect(api.get('/library')).rejects.toMatchObject({
      status: 403,
      code: 'owner_only',
    });
    expect(account.listener.get()).not.toBeNull();
  });

  it('counts a timeout as offline, and comes back unaided', async () => {
    const { api, reachability } = await signIn(services);
    standIn.setMode('timeout');
    const request = api.get('/library');
    platform.clock.advance(10_000);
    await expect(request).rejects.toMatchObject({ code: 'unreachable' });
    expect(reachability.online.get()).toBe(false);

    standIn.setMode('normal');
    platform.clock.advance(1000);
    await settle();
    expect(reachability.online.get()).toBe(true);
  });

  it('sends waiting events before it signs out', async () => {
    (await signIn(services)).likes.toggle(TRACKS[0]);
    await account.signOut();
    const posted = requests
      .filter(({ method }) => method === 'POST')
      .map(({ url }) => url.split('/api')[1]);
    expect(posted.slice(-2)).toEqual(['/events', '/auth/logout']);
    expect(account.servers.get().list).toHaveLength(1);
  });

  it('sends a token only to the address that issued it', async () => {
    await signIn(services, 'owner');
    await signIn(services, 'member', 'http://elsewhere.test');
    const ownersRequests = requests.filter(
      ({ headers }) => headers?.Authorization === 'Bearer owner',
    );
    expect(
      new Set(ownersRequests.map(({ url }) => new URL(url).origin)),
    ).toEqual(new Set([STAND_IN_URL]));
    expect(account.servers.get().list).toMatchObject([
      { url: 'http://elsewhere.test' },
    ]);
  });

  it.each([
    [
      'removing a server',
      () => signIn(services),
      () => account.removeServer('stand-in'),
    ],
    [
      'leaving the demo',
      () => account.signIn(STAND_IN_URL, enterDemo),
      () => account.signOut(),
    ],
  ])('leaves nothing behind on %s', async (_, enter, leave) => {
    await enter();
    await setConnected(false);
    const { likes, player } = account.listener.get();
    likes.toggle(TRACKS[0]);
    player.playTracks(TRACKS, { context: { kind: 'library' } });
    await leave();
    platform.clock.advance(60_000);
    await settle();
    expect(account.servers.get().list).toEqual([]);
    expect(
      platform.keyValue.keys().filter(key => key.includes('stand-in')),
    ).toEqual([]);
    expect(await platform.secrets.get('stand-in')).toBeNull();
  });
});
