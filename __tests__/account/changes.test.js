import { QueryObserver } from '@tanstack/react-query';
import {
  createStandInDevice,
  launch,
  settle,
  signIn,
} from '../support/standInDevice.js';

/** A signed-in device with one query on screen, whose requests the test answers. */
async function openScreen() {
  const { platform } = createStandInDevice();
  const { queryClient } = await signIn(await launch(platform));
  const pass = async ms => {
    await settle();
    platform.clock.advance(ms);
    await settle();
  };
  const requests = [];
  const screen = new QueryObserver(queryClient, {
    queryKey: ['shown'],
    queryFn: () => new Promise(answer => requests.push(answer)),
    meta: { changesWith: ['playlists'] },
  });
  screen.subscribe(() => {});
  return {
    push: platform.push,
    requests,
    pass,
    shown: () => screen.getCurrentResult().data,
    notify(topic) {
      platform.push.emit({ type: 'changed', topic });
      return settle();
    },
    answer(data) {
      requests.at(-1)(data);
      return settle();
    },
  };
}

it('asks again at once for its own topics, and for no others', async () => {
  const { requests, notify, answer, pass, shown } = await openScreen();
  await answer('old');
  await notify('likes');
  await notify('a topic of a newer server');
  await pass(1000);
  expect(requests).toHaveLength(1);

  await notify('playlists');
  await answer('new');
  expect(shown()).toBe('new');
});

it('does not trust an answer that was on its way during the change', async () => {
  const { notify, answer, shown } = await openScreen();
  await notify('playlists');
  await answer('from before');
  await answer('from after');
  expect(shown()).toBe('from after');
});

it('makes two requests of a burst of notices', async () => {
  const { requests, notify, answer, pass } = await openScreen();
  await answer('old');
  for (let count = 0; count < 20; count++) {
    await notify('playlists');
  }
  for (const data of ['during', 'after']) {
    await answer(data);
    await pass(1000);
  }
  expect(requests).toHaveLength(3);
});

it('catches up after a reconnect', async () => {
  const { push, answer, pass, shown } = await openScreen();
  await answer('old');
  push.disconnect();
  push.reconnect();
  await pass(0);
  await answer('missed');
  expect(shown()).toBe('missed');
});

it('polls only while there is no socket', async () => {
  const { push, requests, answer, pass } = await openScreen();
  await answer('old');
  await pass(60_000);
  expect(requests).toHaveLength(1);
  push.disconnect();
  await pass(30_000);
  expect(requests).toHaveLength(2);
});
