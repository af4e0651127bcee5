/**
 * Some bars of a theme. `dynamics` is a strength, or two to move between;
 * `parts` names who plays; with `slowing`, each bar is longer by that share.
 */
export const section = (
  theme,
  bars,
  dynamics,
  parts,
  { slowing = 0 } = {},
) => ({
  theme,
  bars,
  fromStrength: dynamics[0],
  toStrength: dynamics.at(-1),
  partNames: parts.split(' '),
  slowing,
});
