import { viewportOf } from './browserScrolling.js';
import { keptOnReload } from './storage/browserStorage.js';
import { placeTabStops } from './keyboard/choiceGroups.js';
import { watchMenuAnchor } from './menuAnchor.js';
import { isShown, openSheet } from './keyboard/pageLayers.js';
import { putRowsInOrder } from './keyboard/rowOrder.js';

const TAB_STOP = 'input, [tabindex="0"]';

const canTakeFocus = element =>
  element && element !== document.body && isShown(element);

/** A control with a `data-focus-name` is found again after it has been mounted anew. */
function inItsPlace(control) {
  const name = control?.dataset.focusName;
  return name
    ? [...document.querySelectorAll(`[data-focus-name=${name}]`)].find(isShown)
    : control;
}

/** Hears a key before any control or shortcut does. */
const onKeyFirst = (key, handler) =>
  document.addEventListener(
    'keydown',
    event => event.key === key && !event.isComposing && handler(event),
    true,
  );

/** What a phone's system does for an app, and a page has to do for itself. */
export function createBrowserPage() {
  const leftAt = new Map();
  let screenKey;
  let sheetOpener;
  let sheetAnchor;
  const menuAnchor = watchMenuAnchor();

  // Only keys are remembered: after a click, Space is meant for the music.
  document.addEventListener('focusin', ({ target }) => {
    if (target.matches('main :focus-visible') && isShown(target)) {
      leftAt.set(screenKey, new WeakRef(target));
    }
  });

  onKeyFirst('Tab', () => {
    putRowsInOrder();
    placeTabStops();
  });

  function focusScreen(preferred) {
    const main = document.querySelector('main');
    main?.setAttribute('tabindex', -1);
    [preferred, leftAt.get(screenKey)?.deref(), main]
      .find(canTakeFocus)
      ?.focus({ preventScroll: true });
  }

  return {
    keptOnReload,
    viewportOf,
    /** Where the open sheet was asked for. */
    sheetAnchor: () => sheetAnchor,
    setTitle(title) {
      document.title = title;
    },
    setLanguage(locale) {
      document.documentElement.lang = locale;
    },
    /** The focus starts at the top of a new screen, and after Back is where it was left. */
    showScreen(key) {
      const { activeElement } = document;
      const isPlaced =
        activeElement.matches('main *') && isShown(activeElement);
      const isNew = key !== screenKey;
      screenKey = key;
      if (isNew && !isPlaced) {
        focusScreen();
      }
    },
    /** Notes which control opens a sheet, and lets Escape close it. */
    followSheets({ current, close }) {
      current.subscribe((sheet, before) => {
        sheetAnchor = menuAnchor();
        if (!before) {
          sheetOpener = new WeakRef(document.activeElement);
        }
      });
      onKeyFirst('Escape', event => {
        if (current.get()) {
          event.stopPropagation();
          close();
        }
      });
    },
    /** The focus starts on a sheet's first control, or the one of that `focusName`, unless a field of it has asked for it. */
    focusSheet(focusName) {
      const sheet = openSheet();
      if (!sheet.querySelector('input:focus')) {
        placeTabStops();
        sheet.tabIndex = -1;
        (
          sheet.querySelector(
            focusName ? `[data-focus-name=${focusName}]` : TAB_STOP,
          ) ?? sheet
        ).focus({ preventScroll: true });
      }
    },
    /** Gives the focus that a sheet has let go to the control that opened it, or else to the screen. */
    rescueFocus() {
      if (!canTakeFocus(document.activeElement)) {
        focusScreen(inItsPlace(sheetOpener?.deref()));
      }
    },
  };
}
