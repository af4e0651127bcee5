import { check, replacing } from './support/projectFiles.js';

const REQUIRED = [
  [
    'node_modules/@react-native/gradle-plugin/settings.gradle.kts',
    /foojay-resolver-convention"\)\.version\("[1-9]/,
    'Gradle 9 cannot run a toolchain resolver older than 1.0',
  ],
  ['Gemfile', /^gem 'nkf'/m, 'CocoaPods needs nkf from Ruby 3.4'],
  [
    'android/build.gradle',
    /https:\/\/www\.jitpack\.io/,
    'KotlinAudio comes from JitPack',
  ],
];

const toolchainProblems = project =>
  REQUIRED.filter(([path, line]) => !line.test(project.text(path))).map(
    ([, , reason]) => reason,
  );

check('a first build finds what it needs', toolchainProblems, [
  [
    'an unpatched toolchain resolver',
    replacing('settings.gradle.kts', '"1.0.0"', '"0.5.0"'),
    /toolchain resolver/,
  ],
  ['a missing gem', replacing('Gemfile', "gem 'nkf'", ''), /needs nkf/],
]);
