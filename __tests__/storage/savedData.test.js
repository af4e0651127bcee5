import { createFakePlatform } from '../../dev/fakes/fakePlatform.js';
import { openSavedData } from '../../src/storage/savedData.js';

const VOLUME = {
  version: 1,
  initial: { level: 1 },
  isValid: ({ level }) => level >= 0,
};

describe('saved data', () => {
  let keyValue;
  let storage;
  beforeEach(() => {
    ({ keyValue } = createFakePlatform());
    storage = openSavedData(keyValue);
  });

  it('takes an old value through each migration in turn', () => {
    storage.store('volume', VOLUME).set({ level: 0.5 });
    const migrations = {
      1: ({ level }) => level * 100,
      2: percent => ({ percent }),
    };
    expect(
      storage.store('volume', { version: 3, initial: null, migrations }).get(),
    ).toEqual({ percent: 50 });
  });

  it.each([
    '{"version":1,"va',
    'null',
    '7',
    '{"version":1,"value":null}',
    '{"version":1,"value":{"level":-1}}',
    '{"version":2,"value":{"level":0}}',
  ])('starts afresh from %s, and leaves it in place', text => {
    keyValue.set('woodnote/volume', text);
    expect(storage.store('volume', VOLUME).get()).toEqual({ level: 1 });
    expect(keyValue.get('woodnote/volume')).toBe(text);
  });

  it('keeps scopes apart, whatever a server calls itself', () => {
    storage.scope('a').scope('b').write('queue', 'ours');
    storage.scope('a/b').write('queue', 'theirs');
    storage.scope('a/b').clear();
    storage.scope('').clear();
    expect(storage.scope('a').scope('b').read('queue')).toBe('ours');
  });

  it('reports a full device, and keeps the value in memory', () => {
    const failures = [];
    const full = {
      ...keyValue,
      set() {
        throw new Error('Full');
      },
    };
    const store = openSavedData(full, error =>
      failures.push(error.message),
    ).store('volume', VOLUME);
    store.set({ level: 0 });
    expect([store.get(), failures]).toEqual([{ level: 0 }, ['Full']]);
  });
});
