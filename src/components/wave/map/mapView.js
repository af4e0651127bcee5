import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import truncate from 'lodash/truncate.js';

// A view is { x, y, zoom }: the map point at the middle of the frame, and 1 for the whole map.
export const ZOOM = { min: 1, max: 16 };

const MARGIN = 18;
const TAP_REACH = 24;
const LABEL = { widthPerLetter: 9, height: 30, maxLetters: 22 };

function boundsOf(regions) {
  const span = axis => {
    const edges = regions.flatMap(region => [
      region[axis] - region.radius,
      region[axis] + region.radius,
    ]);
    return edges.length > 0 ? [Math.min(...edges), Math.max(...edges)] : [0, 1];
  };
  const [[left, right], [top, bottom]] = [span('x'), span('y')];
  return { left, right, top, bottom };
}

/** The map of `regions` in a frame, seen through `chosen`, or whole while that is null. */
export function frameMap(regions, { width, height }, chosen) {
  const { left, right, top, bottom } = boundsOf(regions);
  const whole = { x: (left + right) / 2, y: (top + bottom) / 2, zoom: 1 };
  const view = chosen ?? whole;
  const fit = Math.min(
    (width - 2 * MARGIN) / (right - left),
    (height - 2 * MARGIN) / (bottom - top),
  );
  const scale = fit * view.zoom;

  const toScreen = ({ x, y }) => ({
    x: width / 2 + (x - view.x) * scale,
    y: height / 2 + (y - view.y) * scale,
  });
  const shifted = (across, down, zoom) => ({
    x: clamp(view.x + across / scale, left, right),
    y: clamp(view.y + down / scale, top, bottom),
    zoom,
  });

  return {
    width,
    height,
    scale,
    zoom: view.zoom,
    toScreen,
    panned: (across, down) => shifted(-across, -down, view.zoom),

    /** The map stays still under the screen point `focus`. */
    zoomed(factor, focus = toScreen(view)) {
      const zoom = clamp(view.zoom * factor, ZOOM.min, ZOOM.max);
      const pull = 1 - view.zoom / zoom;
      return zoom === ZOOM.min
        ? whole
        : shifted(
            (focus.x - width / 2) * pull,
            (focus.y - height / 2) * pull,
            zoom,
          );
    },

    dotAt(point, dots) {
      const distanceTo = dot => {
        const { x, y } = toScreen(dot);
        return Math.hypot(x - point.x, y - point.y);
      };
      const nearest = minBy(dots, distanceTo);
      return nearest && distanceTo(nearest) <= TAP_REACH ? nearest : null;
    },
  };
}

/** Where each region's `title` goes on screen. A larger region wins the room; zooming in frees the rest. */
export function placeLabels(regions, frame) {
  const placed = [];
  const largestFirst = [...regions].sort(
    (one, other) => other.radius - one.radius,
  );
  for (const { key, title: whole, x, y, radius } of largestFirst) {
    const title = truncate(whole, { length: LABEL.maxLetters, omission: '…' });
    const width = title.length * LABEL.widthPerLetter;
    const label = {
      key,
      title,
      width,
      ...frame.toScreen({ x, y: y - radius * 0.8 }),
    };
    // A name slides down its region, to stay in sight while the region's middle is.
    const lowest = frame.toScreen({ x, y }).y;
    label.y = clamp(LABEL.height / 2, label.y, lowest);
    const isInFrame = label.x >= 0 && label.x <= frame.width;
    label.x = clamp(label.x, width / 2 + 4, frame.width - width / 2 - 4);
    const collides = other =>
      Math.abs(other.x - label.x) < (other.width + width) / 2 &&
      Math.abs(other.y - label.y) < LABEL.height;
    if (isInFrame && !placed.some(collides)) {
      placed.push(label);
    }
  }
  return placed;
}
