const SHEET = '[aria-modal="true"]';

export const openSheet = () => document.querySelector(SHEET);

export const isInSheet = target => target.closest?.(SHEET);

/** False on a screen that another screen, or a sheet, covers. */
export const isShown = element =>
  element.isConnected && !element.closest('[aria-hidden="true"]');
