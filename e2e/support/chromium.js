import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** On macOS and Windows Chrome is not on the path, but Playwright knows where it is installed. */
function findChromium(names) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  return { executablePath, channel: executablePath ? undefined : 'chrome' };
}

export const launchOptions = {
  ...findChromium(NAMES),
  // Names under .test lead to this machine, and no other name leads anywhere.
  args: [
    '--host-resolver-rules=MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};

/** For tests. The headless shell builds no window around each page, and needs a quarter less CPU. */
export const testLaunchOptions = {
  ...launchOptions,
  ...findChromium(['chromium-headless-shell', ...NAMES]),
};
