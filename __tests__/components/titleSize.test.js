import { titleSize } from '../../src/screens/player/nowPlaying/titleSize.js';

const sizeOf = title =>
  titleSize(title, { width: 370, height: 270, largest: 78 });

describe("Now Playing's title", () => {
  it.each(['Alder', 'Low Tide Lanterns', '夜の港の灯り', ''])(
    'is at its largest for “%s”',
    title => expect(sizeOf(title)).toBe(78),
  );

  it.each([
    'Götterdämmerung',
    'Symphony No. 9 in D minor, Op. 125: IV. Presto – Allegro assai',
    '港'.repeat(40),
  ])('is smaller, but still large, for “%s”', title => {
    expect(sizeOf(title)).toBeLessThan(56);
    expect(sizeOf(title)).toBeGreaterThan(34);
  });

  it('stays readable where it cannot fit', () => {
    expect(sizeOf('A'.repeat(300))).toBe(24);
  });
});
