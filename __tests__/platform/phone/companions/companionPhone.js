import { Platform } from 'react-native';
import { createFakeCompanionModules } from '../../../../dev/fakes/phone/fakeCompanionModules.js';
import { createCompanions } from '../../../../src/devices/companions/companions.js';
import { createPhoneCompanions } from '../../../../src/platform/phone/companions/phoneCompanions.js';
import { createServices } from '../../../../src/services.js';
import {
  createStandInDevice,
  settle,
  signIn,
} from '../../../support/standInDevice.js';

const running = [];
const kill = () =>
  running.splice(0).forEach(({ account }) => account.listener.get()?.close());
afterEach(kill);

/** Each cover's bytes name it, as in "cover 1 at 128". */
function coverAt(url) {
  const { pathname, searchParams } = new URL(url);
  return new Response(
    `cover ${pathname.split('/').pop()} at ${searchParams.get('size')}`,
    { headers: { 'content-type': 'image/jpeg' } },
  );
}

export const coverOf = ({ cover }) => atob(cover);

export async function until(isSo) {
  do {
    await settle();
  } while (!isSo());
}

/**
 * A phone on which the app is not running yet, with the real adapters over fake native
 * modules. Given an `earlier` phone, it is that one after the app was killed.
 */
export function preparePhone({ earlier, ...replaced } = {}) {
  kill();
  const { platform, standIn, requests } = earlier ?? createStandInDevice();
  const { clock } = platform;
  const os = Platform.OS;
  const { modules, outside } = createFakeCompanionModules({ os, clock });
  const phone = Object.assign(outside, {
    platform,
    standIn,
    requests,
    modules,
    listener: () => phone.services.account.listener.get(),
    playing: () => phone.listener().player.state.get(),
    async launch() {
      const companions = createPhoneCompanions({
        os,
        clock,
        fetch: async url => coverAt(url),
        fileSystem: { readFile: async () => btoa('stored cover') },
        ...modules,
        ...replaced,
      });
      const shared = createServices({ ...platform, companions });
      running.push(shared);
      phone.services = { ...shared, companions: createCompanions(shared) };
      await shared.account.restored;
      await settle();
      return phone;
    },
  });
  return phone;
}

export async function signedInPhone(replaced) {
  const phone = await preparePhone(replaced).launch();
  await signIn(phone.services);
  return phone;
}
