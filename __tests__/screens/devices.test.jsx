import { act } from '@testing-library/react-native';
import { OTHER_DEVICE } from '../../dev/fakes/fakePushChannel.js';
import { aTrack } from '../playback/support/testPlayer.js';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';

describe('on a phone', () => {
  it('Home brings the music that plays elsewhere, and Now Playing sends it back', async () => {
    const { push, audio } = (await renderApp({ username: 'member' })).platform;
    const track = aTrack(1);
    await act(async () => push.emitPlaying([track]));
    await press('Play here from Kitchen tablet');
    await act(async () => push.emitTransfer([track], push.sent.at(-1)));
    expect(audio.inspect().state).toBe('playing');

    await press('Now playing: Track 1');
    await press('Devices');
    await press('Play on Kitchen tablet');
    expect(push.sent).toContainEqual(
      expect.objectContaining({ type: 'transfer', to: OTHER_DEVICE.address }),
    );
    expect(audio.inspect().state).toBe('paused');
  });

  it('a party shows its queue as it changes, and then that it has ended', async () => {
    const { platform, services, standIn } = await renderApp({
      username: 'member',
    });
    const { user } = services.account.listener.get();
    const party = {
      id: 'party',
      joinCode: 'K7M2QX',
      host: { id: 'host', username: 'kitchen' },
      hostDeviceName: 'TV',
      hostState: 'away',
      people: [user],
      peopleCount: 1,
      votedFor: [],
      queue: [],
    };
    const answerOf = standIn.fetch;
    standIn.fetch = (url, options) =>
      url.includes('/party')
        ? Response.json({ party, hasEnded: true })
        : answerOf(url, options);
    const tell = news => act(async () => platform.push.emitParty(news));
    await tell(party);
    await press('kitchen’s party');
    await findText(/^Nothing is waiting/);
    await findText(/TV is not connected/);
    await tell({
      ...party,
      queue: [{ id: '1', track: aTrack(1), addedBy: user, votes: 2 }],
    });
    expect(await findButton('Remove Track 1')).toBeOnTheScreen();
    await findButton('Vote for Track 1, 2 votes');
    await tell(null);
    expect(await findButton('Join')).toBeOnTheScreen();
    expect(await findText('The party has ended')).toBeOnTheScreen();
  });
});
