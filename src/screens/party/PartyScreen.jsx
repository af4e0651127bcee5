import { useTranslation } from 'react-i18next';
import { usePartyQuery } from '../../components/party/useParty.js';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { JoinParty } from './JoinParty.jsx';
import { PartyRoom } from './PartyRoom.jsx';

export default function PartyScreen({ route }) {
  const { t } = useTranslation('party');
  const query = usePartyQuery();
  const code = route.params?.code;
  // A scanned code may be for another party than the one that the listener is at.
  if (query.data && [undefined, query.data.joinCode].includes(code)) {
    return <PartyRoom party={query.data} />;
  }
  return (
    <Page narrow title={t('join.title')}>
      <QueryResult query={query}>{() => <JoinParty code={code} />}</QueryResult>
    </Page>
  );
}
