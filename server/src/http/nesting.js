const LEVELS_MAX = 64;

export const TOO_DEEP = `JSON may be nested at most ${LEVELS_MAX} deep`;

/** JSON of any depth can be parsed, but writing it out again would overflow the stack. */
export const isTooDeep = (value, level = 1) =>
  typeof value === 'object' &&
  value !== null &&
  (level > LEVELS_MAX ||
    Object.values(value).some(inner => isTooDeep(inner, level + 1)));
