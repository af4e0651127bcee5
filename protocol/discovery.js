/** A server announces itself as `_woodnote._tcp`, with `id` and `path` in its TXT record. */
export const SERVICE_TYPE = 'woodnote';
