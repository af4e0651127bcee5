import { parseSync, traverse } from '@babel/core';
import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import xor from 'lodash/xor.js';
import { ACTIVITIES, MOODS } from '../../protocol/wave.js';
import { captures, check, replacing } from './support/projectFiles.js';

const COMPANIONS = 'src/devices/companions';
const ADAPTERS = 'src/platform/phone/companions';

/** The keys of the objects that a script keeps in the given variables, or builds in the given functions. */
function keysIn(text, ...owners) {
  const keys = [];
  traverse(parseSync(text, { configFile: false }), {
    ObjectExpression(path) {
      const owner = path.findParent(
        parent => parent.node.id || parent.isObjectExpression(),
      );
      if (owners.includes(owner?.node.id?.name)) {
        keys.push(...path.node.properties.map(({ key }) => key?.name));
      }
    },
  });
  return keys;
}

const strays = (project, files, pattern, known, what) =>
  project
    .matching(files)
    .flatMap(({ path, text }) =>
      difference(captures(text, pattern), known).map(
        name => `${path} has the ${what} ${name}, which JavaScript lacks`,
      ),
    );

function vocabularyProblems(project) {
  const adapter = project.text(`${ADAPTERS}/heldCommands.js`);
  const commands = [
    ...keysIn(project.text('src/playback/commands.js'), 'PLAYER_COMMANDS'),
    ...keysIn(
      project.text(`${COMPANIONS}/dispatcher.js`),
      'forListener',
      'forDevice',
    ),
    ...captures(adapter, /name === '(\w+)'/g),
  ];
  const fields = [
    ...keysIn(project.text(`${COMPANIONS}/snapshot.js`), 'describe', 'take'),
    ...keysIn(project.text(`${COMPANIONS}/displays.js`), 'show'),
  ];
  const choices = captures(
    project.text('ios/Woodnote/Commands/WaveChoices.swift'),
    /^ {2}case (.+)/gm,
  ).flatMap(list => list.split(', '));
  return [
    ...strays(
      project,
      /^(android|ios)\/.*\.(kt|swift|xml)$/,
      /command(?:: | = |" android:value=)"(\w+)"/g,
      commands,
      'command',
    ),
    ...strays(
      project,
      /\/Snapshot\.kt$/,
      /json\.\w+\("(\w+)"/g,
      fields,
      'field',
    ),
    ...strays(
      project,
      /\/Snapshot\.swift$/,
      /^ {2}var (\w+):[^{\n]*$/gm,
      fields,
      'field',
    ),
    ...xor([...choices, 'any'], [...MOODS, ...ACTIVITIES]).map(
      name => `Siri and the wave disagree about ${name}`,
    ),
  ];
}

check(
  'watches, widgets and voice use the names that JavaScript does',
  vocabularyProblems,
  [
    [
      'an unknown command in Swift',
      replacing('Look.swift', '"pause"', '"halt"'),
      /Look.swift has the command halt/,
    ],
    [
      'an unknown command in Kotlin',
      replacing('RemoteActivity.kt', '"louder"', '"up"'),
      /has the command up/,
    ],
    [
      'a shortcut that the dispatcher has dropped',
      replacing('dispatcher.js', 'likeThis(', 'love('),
      /shortcuts.xml has the command likeThis/,
    ],
    [
      'a renamed field of the snapshot',
      replacing('companions/snapshot.js', /\bliked:/g, 'loved:'),
      /Snapshot.kt has the field liked[^]*Snapshot.swift has the field liked/,
    ],
    [
      'a mood that Siri lacks',
      replacing('WaveChoices.swift', 'calm, ', ''),
      /disagree about calm/,
    ],
  ],
);

/** None of these lets its caller choose a command, and the service answers only to Play services. */
const MAY_BE_EXPORTED = [
  '.MainActivity',
  '.links.LinkActivity',
  '.mediakeys.PlayKeyReceiver',
  '.voice.PlayFromSearchActivity',
  '.wear.WearButtonService',
  '.remote.RemoteActivity',
];

const exportProblems = project =>
  project
    .matching(/^android\/.*\/AndroidManifest\.xml$/)
    .flatMap(({ text }) =>
      text.match(/<(activity|service|receiver|provider)\b[^>]*>/g),
    )
    .filter(tag => !tag.includes('android:exported="false"'))
    .flatMap(tag => captures(tag, /android:name="(.+?)"/g))
    .filter(name => !MAY_BE_EXPORTED.includes(name))
    .map(name => `${name} is open to other apps`);

check(
  'other apps can reach only the Android components meant for them',
  exportProblems,
  [
    [
      'an exported widget button',
      replacing(
        'AndroidManifest.xml',
        'ButtonReceiver" android:exported="false"',
        'ButtonReceiver" android:exported="true"',
      ),
      /WidgetButtonReceiver is open/,
    ],
  ],
);

function pairingProblems(project) {
  const all = (files, pattern) =>
    project.matching(files).flatMap(({ text }) => captures(text, pattern));
  const ids = uniq(
    all(/^android\//, /(?:applicationId |targetPackage=)"(.+?)"/g),
  );
  const lacking = (seeker, other) =>
    difference(
      all(new RegExp(`^android/${seeker}/`), /capability = "(\w+)"/g),
      all(new RegExp(`^android/${other}/.*/wear.xml`), /<item>(\w+)/g),
    ).map(name => `${other} lacks the capability ${name}`);
  return [
    ...(ids.length > 1 ? [`the application ids differ: ${ids}`] : []),
    ...lacking('app', 'wear'),
    ...lacking('wear', 'app'),
    ...difference(
      all(/^android\/common\//, /COMMAND_PATH = "(.+)"/g),
      all(/^android\/app\/.*Manifest/, /android:path="(.+?)"/g),
    ).map(path => `the phone does not listen on ${path}`),
  ];
}

check(
  'the Android phone, its shortcuts and its watch can find each other',
  pairingProblems,
  [
    [
      'an id changed in one place',
      replacing('app/build.gradle', 'Id "app.', 'Id "org.'),
      /ids differ/,
    ],
    [
      'a capability that nobody has',
      replacing('wear.xml', 'woodnote_watch', 'watch'),
      /wear lacks the capability/,
    ],
    [
      'a path that differs',
      replacing('NearbyPeers.kt', '/command', '/press'),
      /does not listen on \/woodnote\/press/,
    ],
  ],
);
