import { ALBUMS } from '../../dev/standIn/cannedLibrary.js';
import { playingWave } from '../../src/wave/playingWave.js';
import { settle } from '../support/standInDevice.js';
import { createTraveller } from './support/traveller.js';

let phone;
beforeEach(async () => {
  phone = await createTraveller();
});

const sourceName = () => phone.listener.library.source.get().name;
const isOnline = () => phone.listener.reachability.online.get();
const wave = () => playingWave(phone.listener.player.state.get());

/** Leaves every request unanswered. Returns the function that answers them all. */
function hang() {
  const held = [];
  const handBack = phone.answer(/./, ({ signal, usual }) =>
    new Promise((resolve, reject) => {
      held.push(resolve);
      signal.addEventListener('abort', reject);
    }).then(usual),
  );
  return () => {
    handBack();
    held.forEach(resolve => resolve());
    return settle();
  };
}

describe('while the address hangs', () => {
  it('shows and plays downloads within a second of the start, and is offline after 15 s', async () => {
    await phone.download({ album: ALBUMS[0] });
    hang();
    await phone.restart();
    phone.listener.wave.start();
    await phone.wait(1000);
    expect([sourceName(), wave().offline]).toEqual(['downloads', true]);

    await phone.wait(13_999);
    expect(isOnline()).toBe(true);
    await phone.wait(1);
    expect([isOnline(), sourceName()]).toEqual([false, 'downloads']);
  });

  it('starts the wave from downloads in an app that was open, and returns to a server that was only slow', async () => {
    await phone.download({ album: ALBUMS[0] });
    const answer = hang();
    phone.listener.wave.start();
    await phone.wait(1000);
    expect(wave().offline).toBe(true);

    await answer();
    await phone.wait(1000);
    expect([sourceName(), wave().offline]).toEqual(['server', false]);
  });

  it('opens a downloaded album in an app that was open, and waits for any other', async () => {
    await phone.download({ album: ALBUMS[0] });
    hang();
    const sources = [];
    for (const { id } of [ALBUMS[1], ALBUMS[0]]) {
      phone.listener.library.tracksOf({ album: { id } }).catch(() => null);
      await phone.wait(1000);
      sources.push(sourceName());
    }
    expect(sources).toEqual(['server', 'downloads']);
  });

  it('waits for the server where nothing is downloaded', async () => {
    const answer = hang();
    await phone.restart();
    const starting = phone.listener.wave.start();
    await phone.wait(10_000);
    expect(sourceName()).toBe('server');
    await answer();
    expect([await starting, wave().offline]).toEqual([true, false]);
  });
});
