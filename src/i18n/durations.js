const twoDigits = number => String(number).padStart(2, '0');

/** Such as 3:07, or 1:02:03. */
export function clockTime(lengthMs) {
  const seconds = Math.max(0, Math.floor(lengthMs / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

/** Such as "38 min", or "2 h 5 min". */
export function roughLength(t, lengthMs) {
  const total = Math.max(Math.sign(lengthMs), Math.round(lengthMs / 60_000));
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) {
    return t('player:length.minutes', { minutes });
  }
  const words = minutes === 0 ? 'hours' : 'hoursAndMinutes';
  return t(`player:length.${words}`, { hours, minutes });
}
