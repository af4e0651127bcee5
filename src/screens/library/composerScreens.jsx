import { useTranslation } from 'react-i18next';
import { useSorting } from '../../components/library/useLibrary.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { GoneNotice } from './ItemPage.jsx';
import { TracksPage } from './TracksPage.jsx';

// By album at first, which keeps the movements of each recording in order.
const SORTS = ['album', 'artist', 'year', 'title'];

function RecordingsPage({ kind, label, filter }) {
  return (
    <TracksPage
      heading={{ label, title: filter[kind] }}
      filter={filter}
      sorting={useSorting(`${kind}Tracks`, SORTS)}
      context={{ kind, name: filter[kind] }}
      empty={<GoneNotice />}
    />
  );
}

export function ComposerScreen({ route }) {
  const { t } = useTranslation('library');
  const { composer } = route.params;
  return (
    <RecordingsPage
      kind="composer"
      label={t('kinds.composers')}
      filter={{ composer }}
    />
  );
}

export function WorkScreen({ route }) {
  const { t } = useTranslation('library');
  const { work, composer } = route.params;
  return (
    <RecordingsPage
      kind="work"
      label={joinFacts(t('kinds.works'), composer)}
      filter={{ work, composer }}
    />
  );
}
