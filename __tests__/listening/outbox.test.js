import range from 'lodash/range.js';
import {
  createTraveller,
  json,
  refusal,
} from '../downloads/support/traveller.js';
import { settle } from '../support/standInDevice.js';

const EVENTS = /^\/events/;

describe('the outbox', () => {
  let phone;
  beforeEach(async () => {
    phone = await createTraveller();
  });
  const skipAt = positionMs =>
    phone.listener.outbox.record({ kind: 'skip', trackId: '11', positionMs });
  const received = () =>
    phone.standIn.events().map(({ positionMs }) => positionMs);

  it('sends in order and in bounded batches, across a restart and a clock set back', async () => {
    await phone.setNetwork({ connected: false });
    range(250).forEach(skipAt);
    await phone.restart();
    await phone.wait(-3_600_000);
    range(250, 450).forEach(skipAt);

    const sizes = [];
    phone.answer(EVENTS, ({ body, usual }) => {
      sizes.push(JSON.parse(body).events.length);
      return usual();
    });
    await phone.setNetwork({ connected: true });
    expect(sizes).toEqual([200, 200, 50]);
    expect(received()).toEqual(range(450));
  });

  it('gives up only the event that the server refuses', async () => {
    phone.answer(EVENTS, ({ body, usual }) =>
      body.includes('"positionMs":3,') ? refusal(400, 'bad_request') : usual(),
    );
    range(7).forEach(skipAt);
    await settle();
    expect(received()).toEqual([0, 1, 2, 4, 5, 6]);
  });

  it.each([
    ['a fault of the server', () => refusal(500, 'internal')],
    ['an answer that is no receipt', () => json({ loggedIn: false })],
    ['an empty answer', () => new Response('')],
    [
      "a login page's 400",
      () => new Response('<h1>Log in</h1>', { status: 400 }),
    ],
  ])('keeps events through %s, and tries again unaided', async (_, reply) => {
    const repair = phone.answer(EVENTS, reply);
    skipAt(5);
    await settle();
    repair();
    await phone.wait(30_000);
    expect(received()).toEqual([5]);
  });

  it('is not blocked by an event that was damaged on the device', async () => {
    await phone.setNetwork({ connected: false });
    range(3).forEach(skipAt);
    phone.damageRow(/events-1/);
    await phone.setNetwork({ connected: true });
    expect(received()).toEqual([1, 2]);
    expect(phone.platform.keyValue.keys().join()).not.toContain('events-1');
  });

  it('says so when the device is full, and still sends', async () => {
    const { keyValue } = phone.platform;
    await phone.setNetwork({ connected: false });
    skipAt(1);
    keyValue.set = () => {
      throw new Error('No space left on device');
    };
    skipAt(2);
    await settle();
    expect(phone.toast()).toBe('errors:storage_full');
    await phone.setNetwork({ connected: true });
    expect(received()).toEqual([1, 2]);
  });
});
