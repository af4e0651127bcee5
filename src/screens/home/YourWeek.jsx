import { useTranslation } from 'react-i18next';
import { HISTORY, LISTENING } from '../../components/nav/places.js';
import { RowCard } from '../../components/ui/Card.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { HeadingAction } from '../../components/ui/Section.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useLink } from '../../hooks/useLink.js';
import { useNow } from '../../hooks/useNow.js';
import { useListener } from '../../hooks/useServices.js';
import { roughLength } from '../../i18n/durations.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { figuresQuery } from '../../listening/historyApi.js';
import { localDay, localSpan } from '../../listening/periods.js';
import { useOwnQuery } from './useOwnQuery.js';

/** Whether the listener `hasPlayed` anything, and any `summary` of this week. */
function useWeek() {
  const { t } = useTranslation('home');
  const { api } = useListener();
  const week = localSpan('week', localDay(useNow()));
  const { data, canAsk } = useOwnQuery(
    figuresQuery(api, { ...week, limit: 1 }),
  );
  const { firstDay, durationMs, counts } = (canAsk && data) || {};
  return {
    link: useLink('Listening', { period: 'week' }),
    hasPlayed: Boolean(firstDay),
    summary:
      durationMs > 0
        ? joinFacts(
            t('week.time', { length: roughLength(t, durationMs) }),
            counts.newAlbums && t('week.finds', { count: counts.newAlbums }),
          )
        : undefined,
  };
}

/** Beside a wide page's greeting. */
export function WeekLink() {
  const { t } = useTranslation();
  const { link, hasPlayed, summary } = useWeek();
  return (
    hasPlayed && (
      <HeadingAction {...link}>
        <Text tone="secondary">{summary ?? t('places.Listening')}</Text>
      </HeadingAction>
    )
  );
}

/** At the foot of a phone's page. */
export function ListeningRows() {
  const { t } = useTranslation();
  const { link, hasPlayed, summary } = useWeek();
  const toHistory = useLink('History');
  return (
    hasPlayed && (
      <RowCard>
        <Row
          chevron
          icon={LISTENING.icon}
          title={t('places.Listening')}
          caption={summary}
          {...link}
        />
        <Row
          chevron
          icon={HISTORY.icon}
          title={t('places.History')}
          {...toHistory}
        />
      </RowCard>
    )
  );
}
