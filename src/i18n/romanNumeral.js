const TENS = ['', 'X', 'XX', 'XXX'];
const UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** For 1 to 39. */
export const romanNumeral = number =>
  TENS[Math.floor(number / 10)] + UNITS[number % 10];
