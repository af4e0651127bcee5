const SAVED_NAME = 'scanned-party';
// Time enough to ask the host for an invite.
const KEPT_FOR_MS = 60 * 60 * 1000;

/** Saved for the whole browser, since an invite's link opens in a tab of its own. */
export const rememberScannedParty = ({ storage, platform }, code) =>
  storage.write(SAVED_NAME, {
    code,
    untilMs: platform.clock.now() + KEPT_FOR_MS,
  });

/** The screens of the party whose code was scanned shortly before this sign-in, once. */
export function takeScannedParty({ storage, platform }, { server }) {
  const { code, untilMs } = storage.read(SAVED_NAME) ?? {};
  const isForHere =
    platform.inCharge.get() && server.get().url === platform.ownServerUrl;
  if (!code || !isForHere) {
    return null;
  }
  storage.remove(SAVED_NAME);
  return platform.clock.now() < untilMs
    ? { routes: [{ name: 'Tabs' }, { name: 'Party', params: { code } }] }
    : null;
}
