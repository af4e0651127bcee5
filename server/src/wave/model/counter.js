export function createCounter() {
  const counts = new Map();
  const of = key => counts.get(key) ?? 0;
  return {
    of,
    add: (key, amount = 1) => counts.set(key, of(key) + amount),
    /** Each further one adds less. */
    diminished: key => Math.sign(of(key)) * Math.log2(1 + Math.abs(of(key))),
  };
}
