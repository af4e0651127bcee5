import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEmptyReason } from '../../components/library/EmptyLibrary.jsx';
import { RingButton } from '../../components/library/PlayButtons.jsx';
import { useLibrarySummary } from '../../components/library/useLibrary.js';
import { usePartyQuery } from '../../components/party/useParty.js';
import { Button } from '../../components/ui/Button.jsx';
import { Cover } from '../../components/ui/Cover.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { WaveCard } from '../../components/wave/WaveCard.jsx';
import { useLanguageChoice } from '../../hooks/useLanguageChoice.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener, useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { FIRST_FOCUS, TvFrame } from './TvFrame.jsx';
import { TILE_PICTURE_SIZE, TvTile } from './TvTile.jsx';
import { useHostParty } from './useHostParty.js';

function PlayingTile({ libraryIsEmpty }) {
  const { t } = useTranslation('tv');
  const navigation = useNavigation();
  const { player } = useListener();
  const whyEmpty = `library:empty.${useEmptyReason()}.title`;
  const track = usePlayerState(
    ({ current, context }) => context?.kind !== 'party' && current?.track,
  );
  const isSounding = usePlayerState(state => state.wantsSound);

  // A wave that starts, or music that is sent here, takes over the screen once it sounds.
  useEffect(() => {
    const { queueId } = player.state.get();
    const stop = player.state.subscribe(now => {
      const isNew = now.queueId !== queueId && now.context?.kind !== 'party';
      if (isNew && now.status === 'playing') {
        stop();
        navigation.push('Tv', { view: 'playing' });
      }
    });
    return stop;
  }, [player, navigation]);

  if (!track) {
    return (
      <TvTile
        icon={MonitorSmartphone}
        title={t('idle.title')}
        caption={t(libraryIsEmpty ? whyEmpty : 'idle.caption')}
      />
    );
  }
  const { title, artistName, albumTitle, artworkUrl } = track;
  return (
    <TvTile
      isFirst={isSounding}
      label={t('player:open', { title })}
      picture={
        <Cover
          artworkUrl={artworkUrl}
          name={albumTitle}
          size={TILE_PICTURE_SIZE}
        />
      }
      title={title}
      caption={artistName}
      onPress={() => navigation.push('Tv', { view: 'playing' })}
    />
  );
}

function PartyTile() {
  const { t } = useTranslation('tv');
  const listener = useListener();
  const party = usePartyQuery().data;
  const isOwn = party?.host.id === listener.user.id;
  const toOwn = listener.party.isHost(party) ? 'party.back' : 'party.move';
  return (
    <TvTile
      isFirst={isOwn}
      icon={PartyPopper}
      title={t(isOwn ? toOwn : 'party.start')}
      caption={
        isOwn
          ? t('party:codeIs', { code: party.joinCode })
          : t('party.startHint')
      }
      onPress={useHostParty().host}
    />
  );
}

/** A TV signs out. A computer that only borrowed the layout goes back to its own. */
function ExitButton() {
  const { t } = useTranslation('tv');
  const navigation = useNavigation();
  const { account, sheets } = useServices();
  const way = useListener().session.get().sharedScreen
    ? {
        title: t('signOut.verb'),
        onPress: () =>
          sheets.open('question', {
            ...t('signOut', { returnObjects: true }),
            onConfirm: account.signOut,
          }),
      }
    : {
        title: t('leave'),
        onPress: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
      };
  return <Button compact kind="quiet" {...way} />;
}

/** A TV has no Settings. */
function LanguageButton() {
  const { label, offerChoice } = useLanguageChoice();
  return <RingButton icon={Languages} label={label} onPress={offerChoice} />;
}

export function TvHome() {
  const { t } = useTranslation();
  const { user, devices, session } = useListener();
  const libraryIsEmpty = useLibrarySummary().data?.tracks === 0;
  const deviceName = useStore(
    devices,
    online => online?.find(({ id }) => id === session.get().deviceId)?.name,
  );
  return (
    <TvFrame style={styles.page}>
      <View style={styles.head}>
        <Heading variant="title" style={styles.name}>
          {t('appName')}
        </Heading>
        <Text variant="row" tone="secondary" lines={1}>
          {joinFacts(deviceName, user.username)}
        </Text>
        <ExitButton />
        <LanguageButton />
      </View>
      <View {...FIRST_FOCUS}>
        <WaveCard disabled={libraryIsEmpty} />
      </View>
      <View style={styles.tiles}>
        <PlayingTile libraryIsEmpty={libraryIsEmpty} />
        <PartyTile />
      </View>
    </TvFrame>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', gap: 20 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  name: { flexGrow: 1, flexShrink: 0 },
  tiles: { flexDirection: 'row', gap: 20 },
});
