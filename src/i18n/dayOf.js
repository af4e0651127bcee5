import { i18n } from './index.js';

/** Such as "Jan 8, 2027", or nothing where there is no time. */
export const dayOf = time =>
  time &&
  i18n.format(new Date(time), 'datetime(dateStyle: medium)', i18n.language);
