import { createStore } from '../../storage/store.js';
import { openVisit } from './visit.js';
import { checkLink, signInAsVisitor } from './visitorApi.js';

const SAVED_NAME = 'party-pass';
const SAVED_PASS = {
  version: 1,
  initial: null,
  isValid: pass => typeof pass.session.token === 'string',
};

/**
 * This browser as a party's visitor. Its pass is saved apart from every sign-in,
 * and is kept once it has ended, since the server can tell from it why.
 */
export function createVisiting(device) {
  const { storage, account, platform } = device;
  const api = account.signedOutApi(platform.ownServerUrl);
  const pass = storage.store(SAVED_NAME, SAVED_PASS);
  const visit = createStore(null);
  const withPass = fields => ({
    ...fields,
    formerPass: pass.get()?.session.token,
  });

  function followPass() {
    const { link, session, hasEnded } = pass.get() ?? {};
    const end = () => pass.merge({ hasEnded: true });
    visit.get()?.close();
    visit.set(
      session && !hasEnded
        ? { ...openVisit(device, session, end), link }
        : null,
    );
  }
  pass.subscribe(followPass);
  // Each scan opens a new tab.
  storage.onOutsideChange(name => name === SAVED_NAME && pass.reload());
  followPass();

  return {
    visit,
    lastName: () => pass.get()?.session.user.username ?? '',
    check: link => checkLink(api, withPass({ link })),
    async arrive(link, name) {
      const session = await signInAsVisitor(api, withPass({ link, name }));
      pass.set({ link, session });
    },
  };
}
