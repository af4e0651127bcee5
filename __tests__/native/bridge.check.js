import { androidModules, iosModules } from './support/nativeModules.js';
import { nativeUses } from './support/nativeUses.js';
import { adding, check, removing, replacing } from './support/projectFiles.js';

/** Modules, methods and events that JavaScript expects on one system only. */
const ONLY_ON = {
  countDown: 'Android',
  'player-error': 'Android',
  'remote-like': 'iOS',
  'remote-set-rating': 'Android',
  WoodnoteWear: 'Android',
};

function problemsOn(system, modules, uses) {
  const isExpected = name => (ONLY_ON[name] ?? system) === system;

  function lacking({ name, calls, events }) {
    const { methods, source } =
      modules.find(module => module.name === name) ?? {};
    if (!methods) {
      return [name];
    }
    const isAnswered = ({ method, argumentCount = methods.get(method) }) =>
      methods.has(method) && methods.get(method) === argumentCount;
    return [
      ...calls
        .filter(call => isExpected(call.method) && !isAnswered(call))
        .map(({ method }) => `${name}.${method}`),
      ...events.filter(
        event => isExpected(event) && !source.includes(`"${event}"`),
      ),
    ];
  }

  return [
    ...modules.flatMap(({ problems }) => problems),
    ...uses
      .filter(({ name }) => isExpected(name))
      .flatMap(lacking)
      .map(what => `${system} lacks ${what} as JavaScript uses it`),
  ];
}

function bridgeProblems(project) {
  const uses = nativeUses(project);
  return [
    ...problemsOn('Android', androidModules(project), uses),
    ...problemsOn('iOS', iosModules(project), uses),
  ];
}

const script = text => adding('src/platform/phone/extra.js', text);

check(
  'both systems have every native method and event that JavaScript uses',
  bridgeProblems,
  [
    [
      'a method missing in Kotlin',
      replacing('MixerModule.kt', 'fun dropTail', 'fun drop'),
      /Android lacks WoodnoteMixer.dropTail/,
    ],
    [
      'a method that iOS does not export',
      replacing('Exports.m', /.*\(canSpatialize\)/, ''),
      /iOS lacks WoodnoteMixer.canSp/,
    ],
    [
      'a label that differs in Swift',
      replacing('WoodnoteMixer.swift', 'Double, resolve:', 'Double, then:'),
      /setVolume:resolve:reject:, which Swift/,
    ],
    [
      'a wrong number of arguments',
      script('mixer?.setVolume(1, 2);'),
      /Android lacks.*setVolume[^]*iOS lacks.*setVolume/,
    ],
    [
      'a method that track-player lacks',
      script('trackPlayer.setSleepTimer(1);'),
      /iOS lacks TrackPlayerModule.setSleepTimer/,
    ],
    [
      'a track-player event of one system',
      script('listen(Event.RemoteBookmark);'),
      /^Android lacks remote-bookmark/,
    ],
    [
      'an event that is never sent',
      script("mixerEvents.addListener('faded', f);"),
      /iOS lacks faded/,
    ],
    [
      'a module of one system',
      removing('WoodnoteMixerExports.m'),
      /iOS lacks WoodnoteMixer as/,
    ],
    [
      'a method missing from a module that only Android has',
      replacing('WearModule.kt', 'fun findName', 'fun name'),
      /^Android lacks WoodnoteWear.findName/,
    ],
    [
      'an unregistered module',
      replacing('WoodnotePackage.kt', /.*::MixerModule,/, ''),
      /not in WoodnotePackage/,
    ],
    [
      'an unpatched track-player',
      replacing('MusicModule.kt', '= MainThreadLauncher()', '= MainScope()'),
      /returns a coroutine job/,
    ],
  ],
);
