import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  ENTRIES,
  INVITE,
  PLAYLIST,
} from '../../dev/standIn/cannedHousehold.js';
import {
  fill,
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';
import { STAND_IN_URL } from '../support/standInDevice.js';

const bodySent = (requests, method, path) =>
  JSON.parse(
    requests.findLast(each => each.method === method && each.url.endsWith(path))
      .body,
  );

test('a smart playlist is written on a phone, with a sheet for each choice', async () => {
  const { requests } = await renderApp({ username: 'member' });
  await press('Library');
  await userEvent.press(await screen.findByRole('tab', { name: 'Playlists' }));
  await press('New smart playlist');
  await fill('Name', 'Often');
  await press('Field');
  await userEvent.press(await screen.findByRole('radio', { name: 'Plays' }));
  await fill('Plays', '10');
  await press('Save playlist');
  expect(bodySent(requests, 'POST', '/playlists')).toEqual({
    name: 'Often',
    shared: false,
    rules: { all: [{ gt: { playCount: 10 } }] },
  });
});

describe('a shared playlist, on a phone', () => {
  it('plays for another member, who can copy it but not edit it', async () => {
    const { platform } = await renderApp({ username: 'member' });
    const load = jest.spyOn(platform.audio, 'load');
    await press(new RegExp(PLAYLIST.name));
    await findButton('Copy');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
    await press('Play playlist');
    expect(load.mock.lastCall[0].trackId).toBe(ENTRIES[0].id);
  });

  it('keeps the typed name where its owner fails to rename it', async () => {
    const { standIn, requests } = await renderApp({ username: 'owner' });
    await press(new RegExp(PLAYLIST.name));
    await press('Edit');
    await findButton('Rename');
    fireEvent(screen.getByLabelText(PLAYLIST.name), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
    });
    await findButton(`Remove ${ENTRIES[0].title}`);
    expect(
      screen.getByRole('switch', { name: /^Shared with server members/ }),
    ).toBeChecked();

    await press('Rename');
    await fill('Name', '夜のドライブ');
    standIn.setMode('403');
    await press('Save');
    await findText('Owner only');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('夜のドライブ');
    expect(bodySent(requests, 'PATCH', '/playlists/1')).toEqual({
      name: '夜のドライブ',
      revision: PLAYLIST.revision,
    });
  });

  it('counts as deleted where the server no longer has it', async () => {
    const { services } = await renderApp({ username: 'owner' });
    const { api, playlists } = services.account.listener.get();
    await expect(api.delete('/playlists/1')).rejects.toMatchObject({
      status: 404,
    });
    await act(() =>
      expect(playlists.remove(PLAYLIST)).resolves.toBeUndefined(),
    );
  });

  it('can be played but not edited once the server is out of reach', async () => {
    const { platform, services } = await renderApp({ username: 'owner' });
    const { downloads } = services.account.listener.get();
    await press(new RegExp(PLAYLIST.name));
    await act(() => downloads.add({ playlist: PLAYLIST }));
    await press('Edit');
    await findButton('Rename');
    await act(async () => platform.network.merge({ connected: false }));
    await findButton('Play playlist');
    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
  });
});

describe('Members, on a phone', () => {
  it("hands a new invite's link to the share sheet", async () => {
    const sharing = { way: 'share', passOn: jest.fn() };
    const { requests } = await renderApp({ username: 'owner', sharing });
    await press('Settings');
    await press('Members');
    await findText('owner (you)');
    await press('Invite someone');
    await press('Create invite');
    await press('Share link');
    expect(bodySent(requests, 'POST', '/invites')).toEqual({
      expiresInDays: 7,
    });
    expect(sharing.passOn).toHaveBeenCalledWith(
      `${STAND_IN_URL}/invite/${INVITE.code}`,
    );
  });

  it('says "Owner only" on a 403', async () => {
    const { standIn } = await renderApp({ username: 'owner' });
    await press('Settings');
    standIn.setMode('403');
    await press('Members');
    expect(await findText('Owner only')).toBeOnTheScreen();
  });
});
