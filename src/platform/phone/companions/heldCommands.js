import { wordsOfSearch } from './playFromSearch.js';

const understood = command =>
  command.name === 'playFromSearch'
    ? { name: 'playWords', words: wordsOfSearch(command) }
    : command;

/** Native code holds each command until it is asked for, so none is lost at launch or heard twice. */
export async function takeCommands({ commands }, obey) {
  for (;;) {
    const { id, ...command } = await commands.next();
    obey(understood(command)).then(reason => commands.finish(id, reason));
  }
}
