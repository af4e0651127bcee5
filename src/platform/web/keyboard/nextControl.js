import minBy from 'lodash/minBy.js';

// For each arrow: how far `to` lies ahead of `from`, and the edges that run across that way.
const WAYS = {
  ArrowLeft: [(from, to) => from.left - to.right, 'top', 'bottom'],
  ArrowRight: [(from, to) => to.left - from.right, 'top', 'bottom'],
  ArrowUp: [(from, to) => from.top - to.bottom, 'left', 'right'],
  ArrowDown: [(from, to) => to.top - from.bottom, 'left', 'right'],
};
/** Boxes that touch can overlap by a rounding error. */
const SLACK_PX = 2;
/** Anything in line wins over anything that is not, however near. */
const OUT_OF_LINE_PX = 100_000;
const OFF_CENTRE_WEIGHT = 0.01;

export const isArrow = key => key in WAYS;

/** The box that an arrow leads to from the box `from`, or undefined at the edge. */
export function nextBox(from, boxes, arrow) {
  const [gapTo, start, end] = WAYS[arrow];
  function effort(to) {
    const aside = Math.max(to[start] - from[end], from[start] - to[end]);
    const offCentre = Math.abs(to[start] + to[end] - from[start] - from[end]);
    return (
      gapTo(from, to) +
      OFF_CENTRE_WEIGHT * offCentre +
      (aside > -SLACK_PX ? OUT_OF_LINE_PX + aside : 0)
    );
  }
  return minBy(
    boxes.filter(to => gapTo(from, to) > -SLACK_PX),
    effort,
  );
}
