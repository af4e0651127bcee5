const UNITS = ['kB', 'MB', 'GB', 'TB'];
// From here a size would round to 1,000 of its unit.
const NEXT_UNIT_FROM = 999.5;

/** Such as "5.6 MB", or "41 GB". */
export function fileSize(t, bytes) {
  let size = bytes / 1000;
  let unit = 0;
  for (; size >= NEXT_UNIT_FROM && unit < UNITS.length - 1; unit += 1) {
    size /= 1000;
  }
  return t(`downloads:size.${UNITS[unit]}`, {
    size: Number(size.toFixed(size < 10 ? 1 : 0)),
  });
}
