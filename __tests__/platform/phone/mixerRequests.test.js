import { readFileSync } from 'node:fs';
import { createFakePhone, isIos, item } from './fakePhone.js';

const NATIVE = isIos
  ? { path: 'ios/Woodnote/Mixer/MixerRequests.swift', field: /let (\w+):/g }
  : {
      path: 'android/app/src/main/java/app/woodnote/mixer/Requests.kt',
      field: /\("(\w+)"\)/g,
    };

function fieldsReadBy(type) {
  const [declaration] = readFileSync(NATIVE.path, 'utf8').match(
    `(struct|class) ${type}\\b[^}]*`,
  );
  return [...declaration.matchAll(NATIVE.field)].map(([, name]) => name);
}

test('JavaScript sends the mixer exactly the fields that the native side reads', async () => {
  const phone = createFakePhone();
  await phone.start(item('a'), {
    positionMs: 20_000,
    next: item('b'),
    transition: 'djmix',
  });
  await phone.reach('b', 2000);

  const types = {
    setSound: 'Sound',
    takeOver: 'Takeover',
    bringIn: 'Entrance',
    crossfade: 'Fade',
  };
  for (const [method, type] of Object.entries(types)) {
    const sent = JSON.parse(JSON.stringify(phone.desk.requests[method]));
    expect(Object.keys(sent).sort()).toEqual(fieldsReadBy(type).sort());
    expect(Object.values(sent).flat()).not.toContain(null);
  }
});
