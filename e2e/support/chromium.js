import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  // Names under .test lead to this machine, and no other name leads anywhere.
  args: [
    '--host-resolver-rules=MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};
