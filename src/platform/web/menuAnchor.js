/** Returns the function that gives the edges a menu opens at: the pointer's, or after a key those of the focus. */
export function watchMenuAnchor() {
  let pointer = null;
  document.addEventListener(
    'pointerdown',
    ({ clientX: x, clientY: y }) => {
      pointer = { left: x, right: x, top: y, bottom: y };
    },
    true,
  );
  document.addEventListener('keydown', () => (pointer = null), true);

  return () => {
    const { activeElement } = document;
    const rowId = activeElement.getAttribute('aria-activedescendant');
    const focused = document.getElementById(rowId) ?? activeElement;
    return pointer ?? focused.getBoundingClientRect();
  };
}
