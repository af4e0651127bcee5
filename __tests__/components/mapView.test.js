import fc from 'fast-check';
import {
  frameMap,
  placeLabels,
} from '../../src/components/wave/map/mapView.js';

const SIZE = { width: 340, height: 320 };
const REGIONS = [
  { key: 'rock', title: 'Rock', x: 0.5, y: 0.5, radius: 0.4 },
  { key: 'ambient', title: 'Ambient', x: 0.45, y: 0.96, radius: 0.05 },
  { key: 'drone', title: 'Drone', x: 0.55, y: 0.96, radius: 0.04 },
];

describe('the view of the taste map', () => {
  it('starts with every region in the frame', () => {
    const frame = frameMap(REGIONS, SIZE, null);
    expect(frame.toScreen({ x: 0.5, y: 0.1 }).y).toBeCloseTo(18);
    expect(frame.toScreen({ x: 0.5, y: 1.01 }).y).toBeCloseTo(320 - 18);
  });

  it('keeps the point under the fingers still while zooming', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        between(0.2, 0.8),
        between(0.2, 0.8),
        between(1, 30),
        (x, y, factor) => {
          const frame = frameMap(REGIONS, SIZE, null);
          const focus = frame.toScreen({ x, y });
          const after = frameMap(
            REGIONS,
            SIZE,
            frame.zoomed(factor, focus),
          ).toScreen({ x, y });
          expect(Math.hypot(after.x - focus.x, after.y - focus.y)).toBeLessThan(
            0.01,
          );
        },
      ),
      { seed: 5 },
    );
  });

  it('cannot be dragged out of sight', () => {
    const { x, y } = frameMap(REGIONS, SIZE, null).panned(5000, -5000);
    expect(x).toBeCloseTo(0.1);
    expect(y).toBeCloseTo(1.01);
  });

  it('finds the dot under a thumb, and none in empty space', () => {
    const frame = frameMap(REGIONS, SIZE, null);
    const dots = [
      { x: 0.5, y: 0.5 },
      { x: 0.56, y: 0.5 },
    ];
    const { x, y } = frame.toScreen(dots[1]);
    expect(frame.dotAt({ x: x + 15, y }, dots)).toBe(dots[1]);
    expect(frame.dotAt({ x: x + 40, y }, dots)).toBeNull();
  });

  it('keeps the name of a region in sight when zoomed into it', () => {
    const frame = frameMap(REGIONS, SIZE, { x: 0.5, y: 0.5, zoom: 4 });
    expect(placeLabels(REGIONS, frame)[0]).toMatchObject({
      title: 'Rock',
      y: 12,
    });
  });

  it('shortens a name that would run across the map', () => {
    const title = 'Late Romantic Orchestral and Choral Music';
    const frame = frameMap(REGIONS, SIZE, null);
    expect(placeLabels([{ ...REGIONS[0], title }], frame)[0].title).toBe(
      'Late Romantic Orchest…',
    );
  });

  it('names small neighbours too, and keeps names clear of the playing track', () => {
    const frame = frameMap(REGIONS, SIZE, null);
    const playing = { x: 0.5, y: 0.18 };
    const labels = placeLabels(REGIONS, frame, [playing]);
    expect(labels.map(({ title }) => title)).toEqual([
      'Rock',
      'Ambient',
      'Drone',
    ]);
    expect(labels[0].y - frame.toScreen(playing).y).toBeGreaterThan(18);
    expect(Math.abs(labels[1].y - labels[2].y)).toBeGreaterThanOrEqual(16);
  });

  it('names the playing region in any crowd, and the others once there is room', () => {
    const crowd = Array.from({ length: 25 }, (_, at) => ({
      key: `small ${at}`,
      title: `Small genre ${at}`,
      x: 0.9 + 0.07 * (at % 5),
      y: 0.3 + 0.07 * Math.floor(at / 5),
      radius: 0.03,
    }));
    const regions = [...REGIONS, ...crowd];
    const keysAt = (view, pins) =>
      placeLabels(regions, frameMap(regions, SIZE, view), pins).map(
        ({ key }) => key,
      );
    for (const region of crowd) {
      expect(keysAt(null, [region])).toContain(region.key);
      expect(keysAt({ ...region, zoom: 8 })).toContain(region.key);
    }
    expect(keysAt({ ...crowd[4], zoom: 8 })).not.toContain('ambient');
  });
});
