import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';

// A view is { x, y, zoom }: the map point at the middle of the frame, and 1 for the whole map.
export const ZOOM = { min: 1, max: 16 };

const MARGIN = 18;
const TAP_REACH = 24;
const LABEL = { widthPerLetter: 9, height: 16, maxLetters: 22, inset: 4 };
const PIN = { width: 22, height: 22 };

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

const overlaps = one => other =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2;

/** The boxes in which a region's name could stand, from the top of what is in sight of it to just below it. */
function placesFor(region, frame) {
  const { height, inset, maxLetters, widthPerLetter } = LABEL;
  const title = truncate(region.title, { length: maxLetters, omission: '…' });
  const width = title.length * widthPerLetter;
  const middle = frame.toScreen(region);
  const radius = region.radius * frame.scale;
  const inFrame = (at, size, room) =>
    clamp(at, size / 2 + inset, room - size / 2 - inset);
  const reach = radius + height / 2;
  const downs = [
    ...range(-0.8, 0.9, 0.2).map(share => share * radius),
    -reach,
    reach,
  ];
  const aside = Math.max(width, radius) / 2;
  return [0, -aside, aside]
    .flatMap(across =>
      downs.map(down => ({
        key: region.key,
        title,
        width,
        height,
        x: inFrame(middle.x + across, width, frame.width),
        y: inFrame(middle.y + down, height, frame.height),
      })),
    )
    .filter(({ x, y }) => {
      const across = Math.max(Math.abs(x - middle.x) - width / 2, 0);
      return Math.hypot(across, y - middle.y) <= reach + 1;
    });
}

/**
 * The middle of each region's `title` on screen, clear of the others and, if it can be, of the `pins`.
 * The regions with a pin choose first, then the larger. Zooming in makes room for any that are left.
 */
export function placeLabels(regions, frame, pins = []) {
  const pinBoxes = pins.map(pin => ({ ...PIN, ...frame.toScreen(pin) }));
  const hasPin = ({ x, y, radius }) =>
    pins.some(pin => Math.hypot(pin.x - x, pin.y - y) <= radius);
  const placed = [];
  for (const region of sortBy(regions, [
    each => !hasPin(each),
    each => -each.radius,
  ])) {
    const free = placesFor(region, frame).filter(
      box => !placed.some(overlaps(box)),
    );
    const label = free.find(box => !pinBoxes.some(overlaps(box))) ?? free[0];
    if (label) {
      placed.push(label);
    }
  }
  return placed;
}
