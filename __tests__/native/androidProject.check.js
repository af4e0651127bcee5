import { posix } from 'node:path';
import {
  adding,
  captures,
  check,
  removing,
  replacing,
} from './support/projectFiles.js';

const packageOf = text => text.match(/^package (.+)$/m)?.[1];

function resourcesOf(files) {
  return files.flatMap(({ path, text }) => {
    const [, kind, name] = path.match(/\/res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
    const values = [
      ...text.matchAll(/<(?:string-)?(\w+)\s+name="([\w.]+)"/g),
    ].map(([, tag, id]) => `${tag}/${id}`);
    return kind === 'values'
      ? values
      : [`${kind}/${name}`, ...captures(text, /"@\+(id\/\w+)"/g)];
  });
}

const resourcesNamedIn = ({ text }) => [
  ...captures(text, /[">]@(\w+\/[\w.]+)/g),
  ...captures(text, /(?<![.\w])R\.(\w+\.\w+)/g).map(name =>
    name.replace('.', '/'),
  ),
  ...captures(text, /'(ic_\w+)'/g).map(name => `drawable/${name}`),
];

const classesNamedIn = ({ text }, namespace) => [
  ...captures(
    text,
    /<(?:application|activity|service|receiver|provider)\b[^>]*?android:name="(\.[\w.]+)"/g,
  ).map(name => namespace + name),
  ...captures(text, /android:targetClass="(.+)"/g),
  ...captures(text, /^import (app\.woodnote\.(?!R$|BuildConfig$).+)$/gm),
];

/** Each module that Gradle includes, with its own files and the shared ones that it applies. */
const modulesOf = project =>
  captures(project.text('android/settings.gradle'), /':(\w+)'/g).map(name => {
    const buildScript = project.text(`android/${name}/build.gradle`);
    const folders = [name, ...captures(buildScript, /from: "\.\.\/(\w+)/g)];
    return {
      name,
      namespace: captures(buildScript, /namespace "(.+)"/g)[0],
      files: project.matching(
        new RegExp(`^android/(${folders.join('|')})/src/`),
      ),
    };
  });

function moduleProblems(project, { name: moduleName, namespace, files }) {
  const sources = files.filter(({ path }) => path.endsWith('.kt'));
  const resources = resourcesOf(files);
  const classes = sources.flatMap(({ text }) =>
    captures(text, /\b(?:class|object|interface|fun|const val) (\w+)/g).map(
      name => `${packageOf(text)}.${name}`,
    ),
  );
  const scripts =
    moduleName === 'app' ? project.matching(/^src\/platform\/phone\//) : [];
  return [
    ...[...files, ...scripts].flatMap(file =>
      [
        // AppCompat supplies the abc_ ones.
        ...resourcesNamedIn(file).filter(
          name => !resources.includes(name) && !name.includes('/abc_'),
        ),
        ...classesNamedIn(file, namespace).filter(
          name => !classes.includes(name),
        ),
      ].map(name => `${file.path} names ${name}, which does not exist`),
    ),
    ...sources
      .filter(
        ({ path, text }) =>
          !posix
            .dirname(path)
            .endsWith(`/java/${packageOf(text)?.replaceAll('.', '/')}`),
      )
      .map(({ path }) => `${path} is not in its package's folder`),
  ];
}

function androidProblems(project) {
  const modules = modulesOf(project);
  return [
    ...project
      .matching(/^android\/.*\.(kt|java)$/)
      .filter(file => !modules.some(({ files }) => files.includes(file)))
      .map(({ path }) => `${path} is in no module`),
    ...modules.flatMap(module => moduleProblems(project, module)),
  ];
}

check(
  'every Android class and resource that is named exists',
  androidProblems,
  [
    [
      'a missing activity',
      removing('MainActivity.kt'),
      /Manifest.xml names app.woodnote.MainActivity/,
    ],
    [
      'a missing resource in the manifest',
      removing('data_extraction_rules.xml'),
      /names xml\/data_extraction_rules/,
    ],
    [
      'a missing style in Kotlin',
      replacing('MainActivity.kt', 'AppTheme', 'Other'),
      /names style\/Other/,
    ],
    [
      'a missing icon in JavaScript',
      removing('ic_liked.xml'),
      /lockScreen.js names drawable\/ic_liked/,
    ],
    [
      'an import of nothing',
      removing('MixerModule.kt'),
      /names app.woodnote.mixer.MixerModule/,
    ],
    [
      'a wrong package',
      replacing('Tail.kt', 'woodnote.mixer', 'woodnote'),
      /Tail.kt is not in its package/,
    ],
    [
      'a source file in no module',
      adding('android/stray/src/main/java/Stray.kt', ''),
      /Stray.kt is in no module/,
    ],
    [
      'a module that Gradle leaves out',
      replacing('settings.gradle', "include ':wear'", ''),
      /RemoteActivity.kt is in no module/,
    ],
    [
      'a resource that only the other module has',
      replacing('remote.xml', 'ic_louder', 'ic_wave'),
      /remote.xml names drawable\/ic_wave/,
    ],
    [
      'a shortcut to nothing',
      removing('ShortcutActivity.kt'),
      /shortcuts.xml names app.woodnote.voice.ShortcutActivity/,
    ],
  ],
);
