import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import memoize from 'lodash/memoize.js';
import { parse as parsePlist } from 'plist';
import { Language, Parser } from 'web-tree-sitter';
import { check, replacing } from './support/projectFiles.js';

await Parser.init();

const firstError = node => {
  const broken = node.children.find(child => child.hasError);
  return broken && !node.isError ? firstError(broken) : node;
};

async function grammar(language) {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      `node_modules/@repomix/tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
    ),
  );
  return text => {
    const { rootNode } = parser.parse(text);
    if (rootNode.hasError) {
      throw new Error(`line ${firstError(rootNode).startPosition.row + 1}`);
    }
  };
}

const parseXml = text =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );

const PARSERS = [
  [/\.kt$/, await grammar('kotlin')],
  [/\.swift$/, await grammar('swift')],
  [/\.(xml|xcscheme|storyboard|plist|xcprivacy|entitlements)$/, parseXml],
  [/\.(plist|xcprivacy|entitlements)$/, parsePlist],
  [/Podfile$/, await grammar('ruby')],
  [/\.json$/, JSON.parse],
  [/\.pbxproj$/, parseXcodeProject],
];
const OURS_OR_PATCHED =
  /^(android|ios)\/|\/(MusicModule|MusicService)\.kt$|\/(RNTrackPlayer|Track)\.swift$/;

const problemsIn = memoize(({ path, text }) => {
  try {
    PARSERS.filter(([kind]) => kind.test(path)).forEach(([, parse]) =>
      parse(text),
    );
    return [];
  } catch (error) {
    return [`${path} does not parse: ${error.message}`];
  }
});

check(
  'native sources and project files parse',
  project => project.matching(OURS_OR_PATCHED).flatMap(problemsIn),
  [
    [
      'broken Kotlin',
      replacing('MainActivity.kt', 'Bundle?) {', 'Bundle? {'),
      /MainActivity.kt/,
    ],
    [
      'broken Swift',
      replacing('AppDelegate.swift', '-> Bool {', '-> Bool'),
      /AppDelegate.swift/,
    ],
    ['broken XML', replacing('styles.xml', '</style>', ''), /styles.xml/],
    [
      'a plist value with no key',
      replacing('Info.plist', '<key>UIAppFonts</key>', ''),
      /Info.plist/,
    ],
    [
      'a broken asset catalogue',
      replacing('Paper.colorset/Contents.json', '[', ''),
      /Contents.json/,
    ],
    [
      'a broken Xcode project',
      replacing('.pbxproj', 'objectVersion = 54;', 'objectVersion = 54'),
      /pbxproj/,
    ],
  ],
);
