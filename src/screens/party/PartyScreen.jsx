import { useTranslation } from 'react-i18next';
import { usePartyQuery } from '../../components/party/useParty.js';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { TintedFrame } from '../../components/ui/TintedFrame.jsx';
import { usePagePadding } from '../../hooks/useLayout.js';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useListener } from '../../hooks/useServices.js';
import { useTint } from '../../hooks/useTint.js';
import { JoinParty } from './JoinParty.jsx';
import { QuitButton } from './QuitButton.jsx';
import { HostControls } from './room/HostControls.jsx';
import { PartyRoom } from './room/PartyRoom.jsx';

const SCREENS = { add: 'PartyAdd', people: 'PartyPeople' };

function MemberRoom({ party }) {
  const openScreen = useOpenScreen();
  const open = view => openScreen(SCREENS[view]);
  const isHost = useListener().user.id === party.host.id;
  const { paddingBottom } = usePagePadding();
  return (
    <TintedFrame
      tint={useTint(party.playing?.track.artworkUrl)}
      actions={<QuitButton />}
    >
      {scrolling => (
        <PartyRoom
          party={party}
          open={open}
          controls={
            isHost && (
              <HostControls party={party} onPeople={() => open('people')} />
            )
          }
          clearance={paddingBottom}
          scrolling={scrolling}
        />
      )}
    </TintedFrame>
  );
}

export default function PartyScreen({ route }) {
  const { t } = useTranslation('party');
  const query = usePartyQuery();
  const code = route.params?.code;
  // A scanned code may be for another party than the one that the listener is at.
  if (query.data && [undefined, query.data.joinCode].includes(code)) {
    return <MemberRoom party={query.data} />;
  }
  return (
    <Page narrow title={t('join.title')}>
      <QueryResult query={query}>{() => <JoinParty code={code} />}</QueryResult>
    </Page>
  );
}
