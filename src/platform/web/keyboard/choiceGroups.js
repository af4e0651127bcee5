const GROUP = '[role=radiogroup], [role=tablist], [role=menu]';
const MENU_ITEM = '[role^=menuitem]';
const CHOICE = ['[role=radio]', '[role=tab]', MENU_ITEM]
  .map(role => `${role}:not([aria-disabled=true])`)
  .join();
const CHOSEN = '[role=radio][aria-checked=true], [aria-selected=true]';

const after = index => index + 1;
const before = index => index - 1;
const MOVES = {
  ArrowRight: after,
  ArrowDown: after,
  ArrowLeft: before,
  ArrowUp: before,
  Home: () => 0,
  End: () => -1,
};

const choicesIn = group => [...group.querySelectorAll(CHOICE)];

/** Makes each group of radios, tabs or menu items one stop for Tab: its focused choice, or else its chosen one. */
export function placeTabStops() {
  for (const choices of [...document.querySelectorAll(GROUP)].map(choicesIn)) {
    const stop =
      choices.find(choice => choice === document.activeElement) ??
      choices.find(choice => choice.matches(CHOSEN)) ??
      choices[0];
    choices.forEach(choice => (choice.tabIndex = choice === stop ? 0 : -1));
  }
}

/** Follows a key from one choice to another of its group. False if that key leads nowhere. */
export function moveInGroup(from, key) {
  if (!(key in MOVES && from.matches(CHOICE))) {
    return false;
  }
  const choices = choicesIn(from.closest(GROUP));
  const to = choices.at(MOVES[key](choices.indexOf(from)) % choices.length);
  to.focus();
  if (!to.matches(`${CHOSEN}, ${MENU_ITEM}, [data-needs-press]`)) {
    to.click();
  }
  return true;
}
