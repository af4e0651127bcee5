import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(names) {
  const found =
    process.env.CHROMIUM_PATH ??
    names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  return found;
}

export const launchOptions = {
  executablePath: findChromium(NAMES),
  // Names under .test lead to this machine, and no other name leads anywhere.
  args: [
    '--host-resolver-rules=MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};

/** For tests. The headless shell builds no window around each page, and needs a quarter less CPU. */
export const testLaunchOptions = {
  ...launchOptions,
  executablePath: findChromium(['chromium-headless-shell', ...NAMES]),
};
