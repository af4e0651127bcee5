import findKey from 'lodash/findKey.js';
import { i18n } from './index.js';

// From Unicode's CLDR 48. Intl.Locale knows them too, but phones have no Intl.Locale.
const REGIONS_BY_FIRST_WEEKDAY = {
  5: 'MV',
  6: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
  7: 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
};

/** From 1 for Monday to 7 for Sunday. */
export function firstWeekday() {
  const [, region] = i18n.language.split('-');
  const hasRegion = regions => regions.split(' ').includes(region);
  return Number(findKey(REGIONS_BY_FIRST_WEEKDAY, hasRegion) ?? 1);
}

export const hasDecimalComma = () =>
  i18n.format(0.5, 'number', i18n.language).includes(',');

export const writesDayFirst = () =>
  i18n
    .format(new Date(2024, 11, 31), 'datetime', i18n.language)
    .startsWith('31');
