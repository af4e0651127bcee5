import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Image, NativeModules } from 'react-native';
import { Bead } from '../../src/components/player/Bead.jsx';
import { CoverStage } from '../../src/screens/player/nowPlaying/CoverStage.jsx';
import { ALBUM, aTrack, someTracks } from '../playback/support/testPlayer.js';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';

async function playOnHome(tracks = someTracks(3)) {
  const { platform, services, standIn } = await renderApp({
    username: 'member',
  });
  const { player, server, soundSettings } = services.account.listener.get();
  await act(async () => player.playTracks(tracks, { context: ALBUM }));
  const pass = lengthMs => act(async () => platform.clock.advance(lengthMs));
  return { engine: platform.audio, pass, server, soundSettings, standIn };
}

async function openNowPlaying() {
  const phone = await playOnHome();
  await press('Now playing: Track 1');
  return phone;
}

const speak = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

const scrubber = () => screen.getByRole('adjustable', { name: 'Position' });

function changeAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(state),
  );
}

describe('the player, on a phone', () => {
  it('pauses and skips from the bead', async () => {
    const { engine } = await playOnHome();
    await press('Pause');
    expect(engine.inspect().state).toBe('paused');
    speak(await findButton('Now playing: Track 1'), 'next');
    expect(screen.getByLabelText('Player')).toHaveTextContent(
      /Track 2The Salt Orchard/,
    );
  });

  it('names the speaker that another device plays on', async () => {
    const { platform } = await renderApp({ username: 'member' });
    await act(async () =>
      platform.push.emitPlaying(someTracks(2), { outputName: 'Hall' }),
    );
    expect(screen.getByLabelText('Player')).toHaveTextContent(/Track 1Hall/);
  });

  it('shows the small cover until the large one comes, and if it never does', async () => {
    await playOnHome([aTrack(1, { artworkUrl: '/api/artwork/99?v=1' })]);
    const picturesIn = part =>
      screen.UNSAFE_getByType(part).findAllByType(Image);
    const sizesShown = () =>
      picturesIn(CoverStage).map(
        ({ props }) => props.source.uri.match(/size=(\d+)/)[1],
      );
    picturesIn(Bead)[0].props.onLoad();
    await press('Now playing: Track 1');
    await findButton('Next');
    fireEvent(screen.UNSAFE_getByType(CoverStage).children[0], 'layout', {
      nativeEvent: { layout: { width: 340, height: 340 } },
    });
    expect(sizesShown()).toEqual(['128', '1024']);
    act(() => picturesIn(CoverStage)[1].props.onError());
    expect(sizesShown()).toContain('128');
  });

  it('skips, likes, seeks by screen reader and falls asleep', async () => {
    const { engine, pass } = await openNowPlaying();
    await press('Next');
    await press('Like');
    expect(await findButton('Like')).toBeSelected();
    speak(scrubber(), 'increment');
    expect(engine.inspect()).toMatchObject({
      item: { trackId: '2' },
      positionMs: 10_000,
    });

    await press('Sleep timer');
    await press('5 min');
    await pass(300_000);
    expect(await findButton('Play')).toBeOnTheScreen();
    expect(engine.inspect()).toMatchObject({
      item: { trackId: '3' },
      state: 'paused',
    });

    await press('Play');
    await press('Sleep timer');
    await press('End of track');
    expect(await findText('Pauses at the end of this track')).toBeOnTheScreen();
  });

  it('leaves the scrubber alone while the screen is off', async () => {
    const { pass } = await openNowPlaying();
    act(() => changeAppState('background'));
    await pass(65_000);
    expect(scrubber()).toHaveAccessibilityValue({ text: '0:00 of 3:20' });
    act(() => changeAppState('active'));
    expect(scrubber()).toHaveAccessibilityValue({ text: '1:05 of 3:20' });
  });

  it('rests a loading pulse under another screen, and while the screen is off', async () => {
    const { standIn } = await playOnHome();
    const album = await findButton(/^Overlap/);
    standIn.setMode('timeout');
    await userEvent.press(album);
    const fades = () =>
      NativeModules.NativeAnimatedModule.startAnimatingNode.mock.calls.filter(
        ([, , { toValue }]) => toValue > 0 && toValue < 1,
      ).length;
    async function expectRestAfter(hide) {
      const atStart = fades();
      await waitFor(() => expect(fades()).toBeGreaterThan(atStart));
      await hide();
      const whenHidden = fades();
      for (let frame = 0; frame < 10; frame += 1) {
        await act(() => new Promise(resolve => setTimeout(resolve, 16)));
      }
      expect(fades()).toBe(whenHidden);
    }

    await expectRestAfter(() => act(() => changeAppState('background')));
    act(() => changeAppState('active'));
    await expectRestAfter(async () => {
      await press('Now playing: Track 1');
      await findButton('Lyrics');
    });
  });

  it('shows untimed lyrics as plain text', async () => {
    const { standIn } = await openNowPlaying();
    const answerOf = standIn.fetch;
    standIn.fetch = (url, options) =>
      url.endsWith('/lyrics')
        ? Response.json({ lines: [{ timeMs: null, text: 'Low tide' }] })
        : answerOf(url, options);
    await press('Lyrics');
    await findText('Low tide');
    expect(screen.queryByRole('button', { name: 'Low tide' })).toBeNull();
  });

  it('rearranges the queue by screen reader', async () => {
    const { engine } = await openNowPlaying();
    await press('Queue');
    await findText(/3 tracks/);
    const layout = { x: 0, y: 0, width: 390, height: 600 };
    fireEvent(screen.getByLabelText('Tracks in the queue'), 'layout', {
      nativeEvent: { layout },
    });

    speak(await findButton('Reorder Track 3'), 'up');
    expect(engine.inspect().next.item.trackId).toBe('3');
    speak(await findButton('Reorder Track 3'), 'remove');
    expect(engine.inspect().next.item.trackId).toBe('2');
  });

  it('shows the quality that mobile data really gets', async () => {
    const { server, soundSettings } = await openNowPlaying();
    await press('Sound');
    act(() => {
      server.merge({ converts: true });
      soundSettings.merge({ quality: 'high', meteredQuality: 'original' });
    });
    expect(await findButton('On mobile data')).toHaveTextContent(/High/);
    await press('On mobile data');
    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it('passes sound settings to the engine', async () => {
    const { engine } = await openNowPlaying();
    await press('Sound');
    await userEvent.press(await findText('Crossfade'));
    speak(
      screen.getByRole('adjustable', { name: 'Crossfade length' }),
      'increment',
    );
    speak(screen.getByRole('adjustable', { name: '31 Hz' }), 'decrement');
    await userEvent.press(
      screen.getByRole('switch', { name: /^Spatial audio/ }),
    );
    const { next, sound } = engine.inspect();
    expect(sound.spatial).toBe(true);
    expect([next.plan.overlapMs, sound.eqDb[0]]).toEqual([7000, -1]);
  });
});
