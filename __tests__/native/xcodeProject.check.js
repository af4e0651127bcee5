import { posix } from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import difference from 'lodash/difference.js';
import { parse as parsePlist } from 'plist';
import {
  adding,
  captures,
  check,
  removing,
  replacing,
} from './support/projectFiles.js';

const PROJECT_FILE = 'ios/Woodnote.xcodeproj/project.pbxproj';
const MUST_BE_IN_A_TARGET =
  /^ios\/.*\.(swift|m|mm|c|xcprivacy|storyboard)$|^assets\/fonts\//;
const PATH_SETTINGS = [
  'INFOPLIST_FILE',
  'SWIFT_OBJC_BRIDGING_HEADER',
  'CODE_SIGN_ENTITLEMENTS',
];

/** `[id, path]` for each of our own files under a group. CocoaPods and Xcode supply the others. */
function filesUnder(objects, id, folder) {
  const { path = '', children, sourceTree } = objects[id] ?? {};
  if (sourceTree !== '<group>' || path === 'Pods') {
    return [];
  }
  const place = posix.join(folder, path);
  return (
    children?.flatMap(child => filesUnder(objects, child, place)) ?? [
      [id, place],
    ]
  );
}

const DECLARATION = /^(?:final )?(?:class|struct|enum|protocol|func) (\w+)/gm;
const NOT_CODE = /\/\/.*|"(?:[^"\\\n]|\\.)*"/g;
const ONLY_IN_THE_APP = /#if !WIDGET[^]*?#endif/g;

/** Our own Swift names that a target uses without building the file that declares them. */
function strangersIn(project, targetName, builtPaths) {
  const swift = project.matching(/^ios\/.*\.swift$/);
  const built = swift.filter(({ path }) => builtPaths.includes(path));
  const declaredIn = files =>
    files.flatMap(({ text }) => captures(text, DECLARATION));
  const words = built.flatMap(({ text }) =>
    text.replace(ONLY_IN_THE_APP, '').replace(NOT_CODE, '').match(/\w+/g),
  );
  return difference(declaredIn(swift), declaredIn(built))
    .filter(name => words.includes(name))
    .map(name => `${targetName} uses ${name} but does not build it`);
}

function projectProblems(project) {
  const text = project.text(PROJECT_FILE);
  const { objects, rootObject } = parseXcodeProject(text);
  const all = Object.values(objects);
  const pathById = new Map(
    filesUnder(objects, objects[rootObject].mainGroup, 'ios'),
  );
  const targets = all.filter(({ buildPhases }) => buildPhases);
  const [app, ...embedded] = targets;
  const idsBuiltBy = ({ buildPhases }) =>
    buildPhases
      .flatMap(phase => objects[phase]?.files ?? [])
      .map(buildFile => objects[buildFile]?.fileRef);
  const pathsBuiltBy = target => idsBuiltBy(target).map(id => pathById.get(id));
  const builtPaths = targets.flatMap(pathsBuiltBy);
  const settingPaths = all
    .flatMap(({ buildSettings }) =>
      PATH_SETTINGS.map(name => buildSettings?.[name]),
    )
    .filter(Boolean)
    .map(path => `ios/${path}`);
  return [
    ...captures(text, /\b([0-9A-Z]{24})\b/g)
      .filter(id => !objects[id])
      .map(id => `${id} is named but not defined`),
    ...[...pathById.values(), ...settingPaths]
      .filter(path => !project.has(path))
      .map(path => `${path} does not exist`),
    ...project
      .matching(MUST_BE_IN_A_TARGET)
      .filter(({ path }) => !builtPaths.includes(path))
      .map(({ path }) => `${path} is in no target`),
    ...targets.flatMap(target =>
      strangersIn(project, target.name, pathsBuiltBy(target)),
    ),
    ...embedded
      .filter(target => !idsBuiltBy(app).includes(target.productReference))
      .map(({ name }) => `${name} is not embedded in the app`),
  ];
}

check('the Xcode project and the files on disk agree', projectProblems, [
  [
    'a source file in no target',
    adding('ios/Woodnote/Stray.swift', ''),
    /Stray.swift is in no target/,
  ],
  [
    'a file that is listed but not built',
    replacing('.pbxproj', /\w+ \/\* Tail.swift in Sources \*\/,/, ''),
    /Tail.swift is in no/,
  ],
  [
    'a missing source file',
    removing('Deck.swift'),
    /Deck.swift does not exist/,
  ],
  [
    'a setting that names no file',
    replacing('.pbxproj', 'FILE = Woodnote/Info', 'FILE = Info'),
    /ios\/Info.plist does not/,
  ],
  [
    'a dangling id',
    replacing('.pbxproj', /fileRef = \w+/, `fileRef = ${'A'.repeat(24)}`),
    /A{24} is named/,
  ],
  [
    'a shared file that one target leaves out',
    replacing('.pbxproj', /\w+ \/\* Snapshot.swift in Sources \*\/,/, ''),
    /WoodnoteWidget uses Snapshot but/,
  ],
  [
    'a watch app that would not ship',
    replacing('.pbxproj', /\w+ \/\* Embed Watch Content \*\/,/, ''),
    /WoodnoteWatch is not embedded/,
  ],
]);

/** What Xcode needs to be told about App Intents in an app that also runs on iOS 15. */
function intentProblems(project) {
  const { objects } = parseXcodeProject(project.text(PROJECT_FILE));
  const app = Object.values(objects).find(({ buildPhases }) => buildPhases);
  const link = app.buildPhases
    .flatMap(phase => objects[phase].files.map(id => objects[id]))
    .find(({ fileRef }) => objects[fileRef].name === 'AppIntents.framework');
  return [
    ...(link?.settings?.ATTRIBUTES.includes('Weak')
      ? []
      : ['AppIntents is not optional, so iOS 15 could refuse the app']),
    ...objects[app.buildConfigurationList].buildConfigurations
      .map(id => objects[id])
      .filter(
        ({ buildSettings }) =>
          buildSettings.ENABLE_APPINTENTS_DEPLOYMENT_AWARE_PROCESSING !== 'NO',
      )
      .map(({ name }) => `iOS 17 may not find the intents of a ${name} build`),
  ];
}

check('App Intents suit an app that iOS 15 can open', intentProblems, [
  [
    'a framework that iOS 15 lacks',
    replacing('.pbxproj', '(Weak, )', '(Required, )'),
    /AppIntents is not optional/,
  ],
  [
    'metadata that Apple lists as a known issue',
    replacing('.pbxproj', 'AWARE_PROCESSING = NO', 'AWARE_PROCESSING = YES'),
    /intents of a Debug build/,
  ],
]);

function assetProblems(project) {
  const info = parsePlist(project.text('ios/Woodnote/Info.plist'));
  const fonts = captures(
    project.text('src/theme/typography.js'),
    /family\('([\w-]+)'/g,
  ).map(name => `${name}.ttf`);
  const needed = [
    ...[...fonts, ...info.UIAppFonts].map(font => `assets/fonts/${font}`),
    `ios/Woodnote/Images.xcassets/${info.UILaunchScreen.UIColorName}.colorset`,
    `ios/Woodnote/Images.xcassets/${info.UILaunchScreen.UIImageName}.imageset`,
    ...project
      .matching(/\.xcassets\/.*Contents\.json$/)
      .flatMap(({ path, text }) =>
        captures(text, /"filename" ?: "(.+)"/g).map(name =>
          posix.join(path, '..', name),
        ),
      ),
  ];
  return [
    ...needed
      .filter(path => !project.has(path))
      .map(path => `${path} does not exist`),
    ...fonts
      .filter(font => !info.UIAppFonts.includes(font))
      .map(font => `${font} is not in UIAppFonts`),
  ];
}

check('every font, icon and launch image exists', assetProblems, [
  [
    'a font that only the theme knows',
    replacing('typography.js', 'Grotesk-Bold', 'Grotesk-Black'),
    /Black.ttf is not in/,
  ],
  [
    'a missing font',
    removing('Fraunces-Regular.ttf'),
    /Fraunces-Regular.ttf does not/,
  ],
  ['a missing icon', removing('dark.png'), /dark.png does not/],
  [
    'an unknown launch colour',
    replacing('Info.plist', '>Paper<', '>Sand<'),
    /Sand.colorset/,
  ],
]);
