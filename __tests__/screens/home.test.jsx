import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { ALBUMS, TRACKS } from '../../dev/standIn/cannedLibrary.js';
import { createStandIn } from '../../dev/standIn/standIn.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { OTHER_DEVICE } from '../../dev/fakes/fakePushChannel.js';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';
import { settle } from '../support/standInDevice.js';

const [album] = ALBUMS;
const [, track] = TRACKS;
const RECENT = {
  kind: 'album',
  id: album.id,
  name: album.title,
  at: '2027-01-01T09:00:00.000Z',
  artworkUrls: [],
  deviceName: 'Kitchen',
  trackId: track.id,
  copy: 0,
  positionMs: 21_000,
  index: 1,
  total: 4,
  leftIn: track,
};
const MIX = {
  kind: 'genre',
  id: 'Folk',
  name: 'Folk',
  artistNames: [],
  artworkUrls: [],
};

/** Home, on a server that gives these `answers` by path. They can be changed later. */
async function renderHome(answers = {}) {
  const standIn = createStandIn(createFakeClock());
  function fetch(url, options) {
    const answer =
      options.method === 'GET' && answers[url.match(/api\/([^?]*)/)[1]];
    return answer
      ? new Response(JSON.stringify(answer))
      : standIn.fetch(url, options);
  }
  const { services, platform } = await renderApp({ username: 'member', fetch });
  await findText('Recent albums');
  return { ...services.account.listener.get(), platform };
}

const touch = (event, touches) =>
  fireEvent(screen.getByText('Recent albums'), event, {
    nativeEvent: { touches },
  });

describe('Home', () => {
  it('shows what the wave will play, and pauses it', async () => {
    const { wave, player } = await renderHome();
    expect(screen.queryByText(/Jump back in|Your mixes|Forgotten/)).toBeNull();
    await screen.findByLabelText(`Coming up: ${TRACKS[0].title}`);
    await act(() => wave.start());
    const { current, next } = player.state.get();
    expect(current.track.id).toBe(TRACKS[0].id);
    await screen.findByLabelText(`Coming up: ${next.track.title}`);
    await press('Pause wave');
    await findButton('Resume wave');
    expect(player.state.get()).toMatchObject({ wantsSound: false, current });
  });

  it('goes on where another device left an album that also rests here', async () => {
    const { library, player } = await renderHome({
      'recent-queues': { recents: [RECENT] },
    });
    await act(() => library.play({ album }));
    await act(async () =>
      player.resumeFrom(player.snapshot(), { play: false }),
    );
    await press(`Resume ${album.title}, 2 of 4 · ${track.title}`);
    await act(settle);
    expect(player.state.get().current.track.id).toBe(track.id);
    expect(player.position.get().positionMs).toBe(21_000);

    await userEvent.longPress(
      await findButton(new RegExp(`^Pause ${album.title}`)),
    );
    await press('Remove from Jump back in');
    expect(
      screen.queryByText('Jump back in', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('resumes an album where it rests on another device, and leaves its queue as it is', async () => {
    const { platform } = await renderHome({
      'recent-queues': {
        recents: [{ ...RECENT, deviceName: OTHER_DEVICE.name }],
      },
    });
    act(() =>
      platform.push.emitPlaying([track], {
        status: 'paused',
        wantsSound: false,
        context: { kind: 'album', id: album.id },
      }),
    );
    await press(new RegExp(`^Resume ${album.title}`));
    await act(settle);
    expect(platform.push.sent.at(-1)).toMatchObject({
      commands: [{ name: 'play' }],
    });
  });

  it('holds back the card of music elsewhere until the finger has left', async () => {
    const { platform } = await renderHome();
    touch('touchStart', [{}]);
    await act(async () => platform.push.emitPlaying([track]));
    expect(screen.queryByText('Play here')).toBeNull();

    touch('touchEnd', []);
    act(() => platform.clock.advance(2000));
    expect(screen.getByText('Play here')).toBeOnTheScreen();
  });

  it('holds a new shelf back until the finger has left', async () => {
    const answers = {};
    const { queryClient, platform, player } = await renderHome(answers);
    touch('touchStart', [{}]);
    answers.suggestions = { mixes: [MIX], forgotten: [] };
    await act(() => queryClient.refetchQueries().then(settle));
    expect(screen.queryByText('Your mixes')).toBeNull();

    touch('touchEnd', []);
    act(() => platform.clock.advance(2000));
    await press('Play the Folk mix');
    await findButton('Pause');
    expect(player.state.get().feed.state.settings).toMatchObject({
      name: 'Folk mix',
      rules: { all: [{ is: { genre: 'Folk' } }] },
    });
  });
});
