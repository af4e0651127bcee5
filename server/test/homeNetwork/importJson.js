/** A module hook that lets Node import JSON as the app's bundlers do, with no attribute. */
export async function resolve(specifier, context, nextResolve) {
  const resolved = await nextResolve(specifier, context);
  return specifier.endsWith('.json')
    ? { ...resolved, importAttributes: { type: 'json' } }
    : resolved;
}
