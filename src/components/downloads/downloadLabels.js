export const nameOf = (t, { kind, name }) =>
  name ?? t(`downloads:kinds.${kind}`);

/** "12 tracks", or "3 of 12 downloaded". */
export const describeCounts = (t, { done, total }) =>
  done < total
    ? t('downloads:someOf', { done, total })
    : t('library:count.tracks', { count: total });

/** What the downloads are doing or waiting for; null when every track has arrived. */
export function describeActivity(
  t,
  { total, done, failed, lacksSpace },
  obstacle,
) {
  const count = total - done - failed;
  if (lacksSpace) {
    return t('downloads:activity.noSpace');
  }
  if (count > 0) {
    return t(`downloads:activity.${obstacle ?? 'downloading'}`, { count });
  }
  return failed > 0 ? t('downloads:activity.failed', { count: failed }) : null;
}
