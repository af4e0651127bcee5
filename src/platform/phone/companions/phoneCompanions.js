import noop from 'lodash/noop.js';
import { createAppleWatch } from './appleWatch.js';
import { takeCommands } from './heldCommands.js';
import { watchPhoneFocus } from './phoneFocus.js';
import { createImageReader } from './readImage.js';
import { onRefusedStart } from './refusedStart.js';
import { createWearWatch } from './wearWatch.js';
import { createWidgetDisplay } from './widgetDisplay.js';

/** An app that was suspended as it launched must not burst into music hours later. */
const COMMAND_KEEPS_MS = 30_000;
const NEVER_STALE = ['focus', 'link', 'refresh'];

/**
 * `platform.companions`. Our native modules among `parts` are `commands`,
 * `widgets`, `focus` and `wear`, and any of them may be absent.
 */
export function createPhoneCompanions(parts) {
  const { os, clock, commands, widgets, focus, wear } = parts;
  const watch =
    os === 'ios' ? createAppleWatch(parts) : wear && createWearWatch(parts);
  return {
    displays: [widgets && createWidgetDisplay(parts), watch].filter(Boolean),
    readImage: createImageReader(parts),
    findWatch: async () => (await watch?.findName()) ?? null,
    followsDoNotDisturb: os === 'android' && Boolean(focus),
    watchFocus: report => (focus ? watchPhoneFocus(parts, report) : noop),

    onCommand(dispatch) {
      async function obey({ sentAtMs, ...command }) {
        const isStale = clock.now() - Number(sentAtMs) > COMMAND_KEEPS_MS;
        if (isStale && !NEVER_STALE.includes(command.name)) {
          return '';
        }
        // With no screen open, the system would stop JavaScript before the server has answered.
        commands?.stayAwake();
        return dispatch(command);
      }
      if (commands) {
        takeCommands(parts, obey);
      }
      watch?.onCommand?.(obey);
      onRefusedStart(parts, () => dispatch({ name: 'refused' }));
    },
  };
}
