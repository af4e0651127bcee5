import { posix } from 'node:path';
import { TRACK_PLAYER, captures } from './projectFiles.js';

// A module is `{ name, methods, source, problems }`: `methods` maps each name to the
// number of arguments that JavaScript passes, and `source` is all the text around it.

function sourceAround(project, path, extension) {
  const folder = path.startsWith(TRACK_PLAYER)
    ? TRACK_PLAYER
    : posix.dirname(path);
  return project
    .matching(new RegExp(`^${folder}/.*\\.${extension}$`))
    .map(({ text }) => text)
    .join('\n');
}

export function androidModules(project) {
  const registry = project.matching(/\/WoodnotePackage\.kt$/)[0].text;
  return project
    .matching(/\.kt$/)
    .filter(({ text }) => text.includes('@ReactMethod'))
    .map(({ path, text }) => {
      const declared = [
        ...text.matchAll(/@ReactMethod[^]*?fun (\w+)\(([^)]*)\)/g),
      ];
      const isRegistered =
        path.startsWith(TRACK_PLAYER) ||
        registry.includes(`::${posix.basename(path, '.kt')}`);
      const returnsJob = captures(text, /val (\w+) = MainScope\(\)/g).some(
        scope => new RegExp(`\\) =\\s+${scope}\\.launch`).test(text),
      );
      return {
        name: text.match(/(?:NAME =|getName\(\)[^"]*?return) "(\w+)"/)[1],
        methods: new Map(
          declared.map(([, name, list]) => [
            name,
            captures(list, /: (?!Promise)(\w)/g).length,
          ]),
        ),
        source: sourceAround(project, path, 'kt'),
        problems: [
          !isRegistered && `${path} is not in WoodnotePackage`,
          returnsJob && `${path} returns a coroutine job to React Native`,
        ].filter(Boolean),
      };
    });
}

const labelsOf = list =>
  captures(list, /(?:^|,)\s*(\w+)(?: \w+)?:/g).map(label =>
    label === '_' ? ':' : `${label}:`,
  );

const swiftSelectors = source => [
  ...captures(source, /@objc\(([\w:]+)\)/g),
  ...[...source.matchAll(/@objc\s[\w\s]*?func (\w+)\(([^)]*)\)/g)].map(
    ([, name, list]) => name + labelsOf(list).join(''),
  ),
];

export function iosModules(project) {
  return project
    .matching(/\.mm?$/)
    .filter(({ text }) => /RCT_EXTERN\w*_MODULE/.test(text))
    .map(({ path, text }) => {
      const source = sourceAround(project, path, 'swift');
      const implemented = swiftSelectors(source);
      const declared = captures(
        text,
        /RCT_EXTERN\w*_METHOD\(((?:[^()]|\([^()]*\))*)\)/g,
      ).map(signature => ({
        name: signature.match(/\w+/)[0],
        selector: captures(signature, /(\w+:)/g).join('') || signature,
        argumentCount: captures(signature, /:\((?!RCTPromise)(\w)/g).length,
      }));
      return {
        name: text.match(/_MODULE\((\w+)/)[1],
        methods: new Map(
          declared.map(({ name, argumentCount }) => [name, argumentCount]),
        ),
        source,
        problems: declared
          .filter(({ selector }) => !implemented.includes(selector))
          .map(
            ({ selector }) => `${path} declares ${selector}, which Swift lacks`,
          ),
      };
    });
}
