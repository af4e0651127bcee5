import { moveInGroup } from './choiceGroups.js';
import { isInSheet } from './pageLayers.js';

const TYPING = 'input, textarea, select, [contenteditable]';
const PRESSED_BY_SPACE =
  'button, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], [role=grid]';

function keyName({ key, shiftKey }) {
  if (key === ' ') {
    return 'Space';
  }
  // Shift is part of how a character is typed, and differs between layouts.
  return key.length === 1
    ? key.toUpperCase()
    : `${shiftKey ? 'Shift+' : ''}${key}`;
}

// A Mac's Command counts as Ctrl.
const nameOf = event =>
  `${event.ctrlKey || event.metaKey ? 'Ctrl+' : ''}${keyName(event)}`;

const isUnclaimed = event =>
  !event.target.closest?.(TYPING) &&
  !(event.altKey || event.defaultPrevented) &&
  (!event.repeat || event.key.startsWith('Arrow'));

/** Keys that no field or control has a use for. A handler returns true for one that it took. */
export function createKeyboard() {
  let lastClicked = null;
  document.addEventListener(
    'pointerdown',
    ({ target }) => {
      // A sheet gives the focus back to the control that was clicked before it.
      if (!isInSheet(target)) {
        lastClicked = target.closest?.(PRESSED_BY_SPACE);
      }
    },
    true,
  );
  document.addEventListener(
    'keyup',
    event => event.key === 'Tab' && (lastClicked = null),
    true,
  );

  // A click leaves the focus on its button, but Space afterwards is not meant for it.
  const isControlsOwn = ({ target }) =>
    target.matches?.(PRESSED_BY_SPACE) && target !== lastClicked;

  // Before the shortcuts, which keep their arrows after a click. In a sheet they rest anyway.
  document.addEventListener('keydown', event => {
    const isForGroup = isControlsOwn(event) || isInSheet(event.target);
    if (
      isForGroup &&
      isUnclaimed(event) &&
      moveInGroup(event.target, nameOf(event))
    ) {
      event.preventDefault();
    }
  });

  return {
    onKey(handler) {
      function offer(event) {
        if (isUnclaimed(event) && handler(nameOf(event))) {
          event.preventDefault();
          event.stopPropagation();
        }
      }
      const listening = new AbortController();
      const { signal } = listening;
      // Space is taken before a clicked button sees it; other keys only after controls had their turn.
      document.addEventListener(
        'keydown',
        event => event.key === ' ' && !isControlsOwn(event) && offer(event),
        { signal, capture: true },
      );
      document.addEventListener(
        'keydown',
        event => event.key !== ' ' && offer(event),
        { signal },
      );
      return () => listening.abort();
    },
  };
}
