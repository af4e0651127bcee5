import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AddedBy,
  PartyTrackRow,
} from '../../components/party/PartyTrackRow.jsx';
import {
  useAskToQuit,
  useCredit,
  usePartyName,
} from '../../components/party/useParty.js';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { NameHeading } from '../../components/ui/NameHeading.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { RowButton } from '../../components/ui/Row.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { HostHereButton } from './HostHereButton.jsx';

function NowPlaying({ entry, isHost }) {
  const { t } = useTranslation('party');
  const { party, messages } = useListener();
  // A skip reaches the TV over its socket.
  const canSkip = useStore(messages.connected) && isHost;
  const credit = useCredit();
  return (
    <Card tinted style={styles.playing}>
      <Text variant="label" tone="secondary">
        {joinFacts(t('nowPlaying'), credit(entry))}
      </Text>
      <PartyTrackRow
        track={entry.track}
        coverSize={64}
        action={
          canSkip && (
            <IconButton
              filled
              icon={SkipForward}
              label={t('skip')}
              onPress={() => party.skip(entry.track)}
            />
          )
        }
      />
    </Card>
  );
}

function Top({ party, isHost }) {
  const { t } = useTranslation('party');
  const open = useOpenScreen();
  const playsHere = useListener().party.isHost(party);
  return (
    <View style={styles.top}>
      <View style={styles.heading}>
        <NameHeading>{usePartyName()}</NameHeading>
        <Text tone="secondary">
          {joinFacts(
            t('on', { name: party.hostDeviceName }),
            t('people', { count: party.peopleCount }),
            t('codeIs', { code: party.joinCode }),
          )}
        </Text>
      </View>
      {party.playing && <NowPlaying entry={party.playing} isHost={isHost} />}
      <View style={styles.buttons}>
        <Button
          compact
          icon={Plus}
          title={t('addTracks')}
          onPress={() => open('PartyAdd')}
          style={styles.add}
        />
        {isHost && (
          <HostHereButton title={t(playsHere ? 'host.open' : 'host.move')} />
        )}
      </View>
      <View style={styles.heading}>
        <Heading level={2} variant="section">
          {t('upNext')}
        </Heading>
        <Text variant="caption" tone="secondary">
          {t(party.queue.length > 0 ? 'turns' : 'emptyQueue')}
        </Text>
      </View>
    </View>
  );
}

function WaitingTrack({ entry, isHost }) {
  const { t } = useTranslation('party');
  const { party, user } = useListener();
  return (
    <PartyTrackRow
      track={entry.track}
      trailing={<AddedBy person={entry.addedBy} />}
      action={
        (isHost || entry.addedBy.id === user.id) && (
          <RowButton
            icon={X}
            label={t('remove', { title: entry.track.title })}
            onPress={() => party.remove(entry)}
          />
        )
      }
    />
  );
}

/** A party as its people see it on their own devices. */
export function PartyRoom({ party }) {
  const { t } = useTranslation('party');
  const isHost = useListener().user.id === party.host.id;
  const way = isHost ? 'end' : 'leave';
  const askToQuit = useAskToQuit(way);
  return (
    <PageFrame
      actions={
        <Button
          compact
          kind="link"
          title={t(`${way}.verb`)}
          onPress={askToQuit}
        />
      }
    >
      <PageList
        data={party.queue}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => <WaitingTrack entry={item} isHost={isHost} />}
        ListHeaderComponent={<Top party={party} isHost={isHost} />}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  top: { gap: 20, paddingBottom: 8 },
  heading: { gap: 4 },
  playing: { gap: 4, paddingBottom: 9 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  add: { flexGrow: 1, maxWidth: 400 },
});
