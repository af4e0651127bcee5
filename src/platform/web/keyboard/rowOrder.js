import sortBy from 'lodash/sortBy.js';

/**
 * Long lists reuse their rows, so after some scrolling the page holds them in
 * any order. This puts them back, so that Tab goes from each to the next.
 */
export function putRowsInOrder() {
  for (const first of document.querySelectorAll('[data-row]:first-child')) {
    const rows = sortBy([...first.parentElement.children], row =>
      Number(row.dataset.row),
    );
    // Moving a row would drop its focus, so the others go round that one.
    const kept = Math.max(
      0,
      rows.findIndex(row => row.contains(document.activeElement)),
    );
    rows[kept].before(...rows.slice(0, kept));
    rows[kept].after(...rows.slice(kept + 1));
  }
}
