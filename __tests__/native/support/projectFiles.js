import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';

export const TRACK_PLAYER = 'node_modules/react-native-track-player';

const FOLDERS = [
  'android',
  'ios',
  'assets',
  'src/devices/companions',
  'src/platform/phone',
  'src/playback',
  'src/theme',
  `${TRACK_PLAYER}/android/src`,
  `${TRACK_PLAYER}/ios/RNTrackPlayer`,
  `${TRACK_PLAYER}/src/constants`,
  'node_modules/react-native-share/ios',
  'node_modules/react-native-zeroconf/ios/RNZeroconf',
];
const BUILD_FILES = [
  'Gemfile',
  'node_modules/@react-native/gradle-plugin/settings.gradle.kts',
];
const BUILD_OUTPUT = /^(build|Pods|vendor|xcuserdata|\..+|.+\.xcworkspace)$/;

const pathsUnder = folder =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !BUILD_OUTPUT.test(name))
    .flatMap(entry =>
      entry.isDirectory()
        ? pathsUnder(`${folder}/${entry.name}`)
        : `${folder}/${entry.name}`,
    );

const asProject = files => ({
  has: path =>
    files.some(file => file.path === path || file.path.startsWith(`${path}/`)),
  text: path => files.find(file => file.path === path).text,
  matching: pattern => files.filter(({ path }) => pattern.test(path)),
});

const WATCH_PODSPEC = pathsUnder(
  'node_modules/react-native-watch-connectivity',
).find(path => path.endsWith('.podspec'));

const FILES = [
  ...FOLDERS.flatMap(pathsUnder),
  ...BUILD_FILES,
  WATCH_PODSPEC,
].map(path => ({
  path,
  text: readFileSync(path, 'utf8'),
}));

/** The first group of every match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export const adding = (path, text) => files => [...files, { path, text }];
export const removing = name => files =>
  files.filter(({ path }) => !path.endsWith(name));
export const replacing = (name, before, after) => files =>
  files.map(file =>
    file.path.endsWith(name)
      ? { ...file, text: file.text.replace(before, after) }
      : file,
  );

/**
 * Tests that `findProblems(project)` finds none, and that it does find each of
 * the `faults`, which are `[what is wrong, change to the files, expected problem]`.
 */
export function check(title, findProblems, faults) {
  test(title, () => assert.deepEqual(findProblems(asProject(FILES)), []));
  for (const [fault, change, expected] of faults) {
    test(`  and it notices ${fault}`, () =>
      assert.match(
        findProblems(asProject(change(FILES))).join('\n'),
        expected,
      ));
  }
}
