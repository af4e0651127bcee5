import { wordsOfSearch } from './playFromSearch.js';

const AWAKE_TASK = 'WoodnoteAwake';

const understood = command =>
  command.name === 'playFromSearch'
    ? { name: 'playWords', words: wordsOfSearch(command) }
    : command;

/** Native code holds each command until it is asked for, so none is lost at launch or heard twice. */
export async function takeCommands({ os, commands, appRegistry }, obey) {
  if (os === 'android') {
    // Timers run in the background only during a task. `stayAwake` starts this one, and ends it.
    appRegistry.registerHeadlessTask(
      AWAKE_TASK,
      () => () => new Promise(() => {}),
    );
  }
  for (;;) {
    const { id, ...command } = await commands.next();
    obey(understood(command)).then(reason => commands.finish(id, reason));
  }
}
