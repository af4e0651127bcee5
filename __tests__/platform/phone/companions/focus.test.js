import { settle } from '../../../support/standInDevice.js';
import { preparePhone, signedInPhone, until } from './companionPhone.js';

const OWN = { mood: 'upbeat', activity: 'road', character: 'discover' };
const AT_WORK = { mood: 'calm', activity: 'work' };
const settingsOf = phone => phone.listener().wave.settings;

async function phoneAtWork() {
  const phone = await signedInPhone();
  settingsOf(phone).set(OWN);
  await phone.post('focus', AT_WORK);
  return phone;
}

test('a focus sets mood and activity, plays nothing, and gives them back', async () => {
  const phone = await phoneAtWork();
  expect(settingsOf(phone).get()).toEqual({ ...OWN, ...AT_WORK });
  await phone.post('focus', { activity: 'sleep' });
  expect(settingsOf(phone).get()).toEqual({ ...OWN, activity: 'sleep' });
  await phone.post('focus', {});
  expect(settingsOf(phone).get()).toEqual(OWN);
  expect(phone.playing().current).toBeNull();
});

test('what the listener chooses during a focus outlasts it', async () => {
  const phone = await phoneAtWork();
  settingsOf(phone).merge({ mood: 'energetic' });
  await phone.post('focus', AT_WORK);
  expect(settingsOf(phone).get().mood).toBe('energetic');
  await phone.post('focus', {});
  expect(settingsOf(phone).get()).toEqual({ ...OWN, mood: 'energetic' });
});

test('a focus that ended while the app was closed does not shape the wave that launches it', async () => {
  const phone = preparePhone({
    earlier: await phoneAtWork(),
    focus: { read: () => settle().then(() => ({})) },
  });
  const answer = phone.post('wave');
  await phone.launch();
  await answer;
  expect(phone.playing().feed.state.settings).toEqual(OWN);
});

test('a change that a suspended app slept through shapes a wave from the widget', async () => {
  const phone = await phoneAtWork();
  phone.focus = { activity: 'sleep' };
  await phone.post('wave');
  expect(phone.playing().feed.state.settings).toEqual({
    ...OWN,
    activity: 'sleep',
  });
});

test('music starts even if the system never says which focus is on', async () => {
  const read = jest.fn(() => new Promise(() => {}));
  const phone = await signedInPhone({ focus: { read } });
  read.mockClear();
  const answer = phone.post('wave');
  await until(() => read.mock.calls.length > 0);
  phone.platform.clock.advance(2000);
  await answer;
  expect(phone.playing().wantsSound).toBe(true);
});

test('a missed change is noticed on returning to the app', async () => {
  const phone = await phoneAtWork();
  phone.openApp();
  await settle();
  expect(settingsOf(phone).get()).toEqual(OWN);
});

test('a focus that cannot be read stays as it was', async () => {
  const phone = await preparePhone({
    earlier: await phoneAtWork(),
    focus: { read: () => Promise.reject(new Error('No answer')) },
  }).launch();
  await phone.post('wave');
  expect(phone.playing().feed.state.settings).toMatchObject(AT_WORK);
});
