import minBy from 'lodash/minBy.js';
import { isArrow, nextBox } from './nextControl.js';
import { isShown, openSheet } from './pageLayers.js';

/** The TV's screens are laid out for this size, and zoomed to fill whatever shows them. */
const LAYOUT = { width: 960, height: 540 };
const BACK_KEYS = ['Escape', 'Backspace', 'GoBack', 'BrowserBack'];
// LG's and Samsung's Back keys have no name.
const BACK_KEY_CODES = [461, 10009];
const SCROLL_STEP = 120;
// Tab stops at one radio of a group, but a remote goes to each.
const CONTROL = '[tabindex="0"], [role="radio"]';

function zoomToFit() {
  document.documentElement.style.zoom = Math.min(
    window.innerWidth / LAYOUT.width,
    window.innerHeight / LAYOUT.height,
  );
}

const usableControls = () =>
  [...(openSheet() ?? document).querySelectorAll(CONTROL)].filter(
    control => isShown(control) && control.offsetHeight > 0,
  );

function moveFocus(arrow) {
  const controls = usableControls();
  const boxes = controls.map(control => control.getBoundingClientRect());
  const from = document.activeElement.getBoundingClientRect();
  controls[boxes.indexOf(nextBox(from, boxes, arrow))]?.focus();
}

/** True where the focused element took the key for itself: a slider, or long lyrics. */
function offerToFocused(focused, key) {
  if (key === 'ArrowLeft' || key === 'ArrowRight') {
    return focused.matches('[role="slider"]');
  }
  const { scrollTop } = focused;
  focused.scrollTop += key === 'ArrowDown' ? SCROLL_STEP : -SCROLL_STEP;
  return focused.scrollTop !== scrollTop;
}

/** Keeps some control focused, since a remote has no other way to point at one. */
function createFocusKeeper() {
  let lastStart;
  let lastBox;

  function distanceFromLast(control) {
    const { x, y } = control.getBoundingClientRect();
    return Math.hypot(x - lastBox.x, y - lastBox.y);
  }

  return function keepFocus() {
    const controls = usableControls();
    const start =
      controls.filter(each => each.closest('[data-first-focus]')).pop() ??
      controls[0];
    if (!controls.includes(document.activeElement)) {
      // On the same screen, a row that went away leaves the focus to its neighbour.
      const isSameScreen = start === lastStart && lastBox;
      (isSameScreen ? minBy(controls, distanceFromLast) : start)?.focus();
    }
    // The page is covered a moment before its sheet is there, and has no controls then.
    if (start && !openSheet()) {
      lastStart = start;
      lastBox = document.activeElement.getBoundingClientRect();
    }
  };
}

/**
 * Makes the page a ten-foot screen that arrows, Enter and Back steer. `onBack`
 * returns false to leave that key to the browser. Returns the function that undoes it.
 */
export function takeRemoteControl(onBack) {
  const page = document.documentElement;
  const keepFocus = createFocusKeeper();
  const changes = new MutationObserver(keepFocus);

  function steer(event) {
    const { key, keyCode } = event;
    if (BACK_KEYS.includes(key) || BACK_KEY_CODES.includes(keyCode)) {
      return onBack();
    }
    if (!isArrow(key) || event.altKey || event.metaKey) {
      // Enter, held down, must not press one control after another.
      return key === 'Enter' && event.repeat;
    }
    keepFocus();
    if (offerToFocused(document.activeElement, key)) {
      return false;
    }
    moveFocus(key);
    keepFocus();
    return true;
  }

  function onKeyDown(event) {
    if (steer(event)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  page.dataset.tenFoot = '';
  zoomToFit();
  keepFocus();
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden', 'disabled'],
  });
  window.addEventListener('resize', zoomToFit);
  window.addEventListener('keydown', onKeyDown, true);
  return () => {
    changes.disconnect();
    window.removeEventListener('resize', zoomToFit);
    window.removeEventListener('keydown', onKeyDown, true);
    delete page.dataset.tenFoot;
    page.style.zoom = '';
  };
}
