import { createInstance } from 'i18next';
import memoize from 'lodash/memoize.js';
import account from './en/account.json';
import common from './en/common.json';
import companions from './en/companions.json';
import devices from './en/devices.json';
import downloads from './en/downloads.json';
import errors from './en/errors.json';
import filters from './en/filters.json';
import imports from './en/imports.json';
import info from './en/info.json';
import library from './en/library.json';
import members from './en/members.json';
import otherApps from './en/otherApps.json';
import party from './en/party.json';
import player from './en/player.json';
import playlists from './en/playlists.json';
import rules from './en/rules.json';
import selection from './en/selection.json';
import settings from './en/settings.json';
import speakers from './en/speakers.json';
import tv from './en/tv.json';
import wave from './en/wave.json';

export const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: {
    en: {
      account,
      common,
      companions,
      devices,
      downloads,
      errors,
      filters,
      imports,
      info,
      library,
      members,
      otherApps,
      party,
      player,
      playlists,
      rules,
      selection,
      settings,
      speakers,
      tv,
      wave,
    },
  },
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

// i18next's own builds a formatter for each new value and keeps them all, and on a phone each is a native object.
const numberFormat = memoize(style => new Intl.NumberFormat('en', { style }));
i18n.services.formatter.add('number', (value, _, { style = 'decimal' }) =>
  numberFormat(style).format(value),
);
