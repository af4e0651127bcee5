import fc from 'fast-check';
import { nextBox } from '../../../src/platform/web/keyboard/nextControl.js';

const ARROWS = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'];
const box = (left, top, width = 40) => ({
  left,
  top,
  right: left + width,
  bottom: top + 40,
});

describe('an arrow of the remote', () => {
  it('follows its row, past a nearer control in the next one', () => {
    const [from, inRow, below] = [box(800, 0), box(0, 0), box(400, 50, 390)];
    expect(nextBox(from, [from, below, inRow], 'ArrowLeft')).toBe(inRow);
    expect(nextBox(from, [from, below, inRow], 'ArrowDown')).toBe(below);
    expect(nextBox(from, [from, below, inRow], 'ArrowRight')).toBeUndefined();
  });

  it('reaches every control of left-aligned rows', () => {
    const rows = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1 });
    fc.assert(
      fc.property(rows, counts => {
        const boxes = counts.flatMap((count, row) =>
          Array.from({ length: count }, (_, column) =>
            box(column * (50 + row * 7), row * 40, 44 + row * 7),
          ),
        );
        const reached = new Set([boxes.at(-1)]);
        for (const from of reached) {
          ARROWS.forEach(arrow =>
            reached.add(nextBox(from, boxes, arrow) ?? from),
          );
        }
        expect(reached.size).toBe(boxes.length);
      }),
      { seed: 8 },
    );
  });
});
