export const GUTTER = 22;
export const WIDE_GUTTER = 32;
export const SECTION_GAP = 28;
export const TOUCH_SIZE = 44;
export const READABLE_WIDTH = 760;

export const RADIUS = {
  thumb: 7,
  cover: 10,
  input: 12,
  card: 16,
  sheet: 22,
  bar: 26,
  pill: 999,
};

export const BAR = { height: 52, inset: 14, topGap: 10, bottomGap: 16 };

/**
 * Under `ordinary` a phone is cramped. From `wide` the dock becomes a slim side rail,
 * which widens at `fullRail`; from `roomy` the queue can open beside the page.
 */
export const BREAKPOINTS = {
  ordinary: 360,
  wide: 768,
  fullRail: 1024,
  roomy: 1200,
  wideMinHeight: 500,
};
