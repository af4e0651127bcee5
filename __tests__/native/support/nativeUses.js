import { parseSync, traverse } from '@babel/core';
import memoize from 'lodash/memoize.js';
import { TRACK_PLAYER } from './projectFiles.js';

// track-player's JavaScript provides this itself.
const NOT_NATIVE = ['addEventListener'];

const callsIn = memoize(text => {
  const calls = [];
  traverse(
    parseSync(text, { configFile: false, parserOpts: { plugins: ['jsx'] } }),
    {
      'CallExpression|OptionalCallExpression'({
        node: { callee, arguments: given },
      }) {
        const owner = callee.object?.name ?? callee.object?.property?.name;
        calls.push({
          owner,
          method: callee.property?.name,
          argumentCount: given.length,
          firstText: given[0]?.value,
        });
      },
    },
  );
  return calls;
});

/**
 * The methods that JavaScript calls and the events that it listens for, by native module.
 * A module keeps the name under which it is handed on, as in `mixer: NativeModules.WoodnoteMixer`,
 * and its emitter is that name plus `Events`.
 */
export function nativeUses(project) {
  const texts = project
    .matching(/^src\/platform\/phone\//)
    .map(({ text }) => text);
  const script = texts.join('\n');
  const calls = texts.flatMap(text => callsIn(text));
  const callsOn = name => calls.filter(({ owner }) => owner === name);
  const eventNames = project.text(`${TRACK_PLAYER}/src/constants/Event.ts`);

  return [
    ...[...script.matchAll(/(\w+)(?::| =) NativeModules\.(\w+)/g)].map(
      ([, alias, name]) => ({
        name,
        calls: callsOn(alias),
        events: callsOn(`${alias}Events`).map(({ firstText }) => firstText),
      }),
    ),
    {
      name: 'TrackPlayerModule',
      calls: callsOn('trackPlayer')
        .filter(({ method }) => !NOT_NATIVE.includes(method))
        .map(({ method }) => ({ method })),
      events: [...script.matchAll(/\bEvent\.(\w+)/g)].map(
        ([, key]) =>
          eventNames.match(new RegExp(`\\b${key} = '(.+)'`))?.[1] ?? key,
      ),
    },
  ];
}
