import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useAskToQuit,
  useCredit,
  usePartyLink,
  usePartyQuery,
} from '../../components/party/useParty.js';
import { Button } from '../../components/ui/Button.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { playsParty } from '../../devices/party/playsParty.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { CodeCard } from './CodeCard.jsx';
import { TvColumns, TvFrame } from './TvFrame.jsx';
import { TvPartyQueue } from './TvPartyQueue.jsx';
import { TvStage } from './TvStage.jsx';

/** The party has nothing to play, or other music has been put on. */
function Silence({ party: { playing, queue }, children }) {
  const { t } = useTranslation('tv');
  const { party, toasts } = useListener();
  const isOnHold = Boolean(playing) || queue.length > 0;
  const words = isOnHold ? 'party.onHold' : 'party.silent';
  return (
    <View style={styles.silent}>
      <Heading variant="display">{t(words)}</Heading>
      <Text variant="row" tone="secondary">
        {t(`${words}Hint`)}
      </Text>
      {isOnHold && (
        <Button
          compact
          title={t('party.carryOn')}
          onPress={() => party.play().catch(toasts.showFailure)}
        />
      )}
      {children}
    </View>
  );
}

function Stage({ party }) {
  const { t } = useTranslation('tv');
  const credit = useCredit({ forRoom: true });
  const askToEnd = useAskToQuit('end');
  const item = usePlayerState(
    state => playsParty(state, party) && state.current,
  );
  const end = (
    <Button
      compact
      kind="quiet"
      title={t('party:end.verb')}
      onPress={askToEnd}
    />
  );
  if (!item) {
    return <Silence party={party}>{end}</Silence>;
  }
  const entry = [party.playing, ...party.queue].find(
    each => each?.id === item.partyEntryId,
  );
  return (
    <TvStage track={item.track} source={credit(entry ?? {})}>
      {end}
    </TvStage>
  );
}

function PartyMode({ party }) {
  const { t } = useTranslation('tv');
  const isDemo = useListener().user.role === 'guest';
  const joined = t('party.joined', {
    count: party.peopleCount - 1,
    context: party.visitors ? 'open' : undefined,
  });
  return (
    <TvColumns stage={<Stage party={party} />}>
      <CodeCard
        label={t('party.join')}
        code={party.joinCode}
        link={usePartyLink(party)}
        qrLabel={t('party.qr')}
        qrSize={104}
        caption={isDemo ? t('party.demo') : joined}
      />
      <TvPartyQueue entries={party.queue} />
    </TvColumns>
  );
}

export function TvParty({ goHome }) {
  const { party, toasts } = useListener();
  const query = usePartyQuery();
  const isHosting = party.isHost(query.data);
  const isOver = query.data !== undefined && !isHosting;
  // After a reload, the music goes on without anyone having to find the remote.
  useEffect(() => {
    if (isHosting) {
      party.play().catch(toasts.showFailure);
    }
  }, [isHosting, party, toasts]);
  useEffect(() => {
    if (isOver) {
      goHome();
    }
  }, [isOver, goHome]);

  return isHosting ? (
    <PartyMode party={query.data} />
  ) : (
    <TvFrame style={styles.middle}>
      <QueryResult query={query}>{() => null}</QueryResult>
    </TvFrame>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center' },
  silent: { alignItems: 'flex-start', gap: 16 },
});
