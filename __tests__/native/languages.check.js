import xor from 'lodash/xor.js';
import { LANGUAGES } from '../../src/i18n/languages.js';
import { captures, check, replacing } from './support/projectFiles.js';

const TRANSLATED = Object.keys(LANGUAGES).filter(code => code !== 'en');
const SHOWN_IN_SWIFT =
  /(?:Text\(|Button\(|ProgressView\(|DisplayName\(|description\(|localized: |label: |Resource = |Description\? = )"([^"\\]+)"/g;

const namesIn = xml => captures(xml, /<string name="(\w+)">/g);

check(
  'Android has each string in every language',
  project =>
    project.matching(/^android.*\/values\/\w*strings\.xml$/).flatMap(file =>
      TRANSLATED.flatMap(code => {
        const path = file.path.replace('/values/', `/values-${code}/`);
        const names = project.has(path) ? namesIn(project.text(path)) : [];
        return xor(namesIn(file.text), names).map(name => `${path}: ${name}`);
      }),
    ),
  [
    [
      'a renamed string',
      replacing('values-fr/strings.xml', '"louder"', '"loud"'),
      /values-fr.*louder/,
    ],
  ],
);

check(
  'iOS has each string in every language, but for voice requests',
  project => {
    const entries = Object.assign(
      ...project
        .matching(/\.xcstrings$/)
        .map(({ text }) => JSON.parse(text).strings),
    );
    const shown = project
      .matching(/^ios\/(?!.*(Voice\/|ButtonIntent)).*\.swift$/)
      .flatMap(({ text }) => captures(text, SHOWN_IN_SWIFT));
    return [...shown, ...Object.keys(entries)].filter(key =>
      TRANSLATED.some(code => !entries[key]?.localizations[code]),
    );
  },
  [
    [
      'a new string',
      replacing('RemoteScreen.swift', '"Try again"', '"Once more"'),
      /Once more/,
    ],
  ],
);
