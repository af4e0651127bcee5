import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/party/Avatar.jsx';
import { PartyTrackRow } from '../../components/party/PartyTrackRow.jsx';
import { useCredit } from '../../components/party/useParty.js';
import { Icon } from '../../components/ui/Icon.jsx';
import { GroupHeading, Text } from '../../components/ui/Text.jsx';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { upcoming } from '../../playback/queue.js';

/** A TV is slow to redraw; the host's phone lists them all. */
const SHOWN_ENTRIES = 30;
const ROWS_IN_VIEW = 5;
/** Room inside the scrolling list for a row's focus ring. */
const RING_ROOM = 18;
const AVATAR_SIZE = 32;

function Votes({ count }) {
  const { t } = useTranslation('party');
  return (
    <View
      accessible
      role="img"
      aria-label={t('voteCount', { count })}
      style={styles.votes}
    >
      <Icon filled glyph={ArrowBigUp} size={17} tone="accent" />
      <Text variant="row" tone="accent">
        {t('votes', { count })}
      </Text>
    </View>
  );
}

function WaitingRow({ entry }) {
  const { t } = useTranslation('party');
  const { party } = useListener();
  const credit = useCredit({ forRoom: true });
  const [isAimedAt, setAimedAt] = useState(false);
  const aim = () => setAimedAt(true);
  const leave = () => setAimedAt(false);
  return (
    <PartyTrackRow
      track={entry.track}
      caption={joinFacts(entry.track.artistName, credit(entry))}
      label={t('remove', { title: entry.track.title })}
      onPress={() => party.remove(entry)}
      onFocus={aim}
      onHoverIn={aim}
      onBlur={leave}
      onHoverOut={leave}
      trailing={
        <>
          {entry.votes > 0 && <Votes count={entry.votes} />}
          <View style={styles.end}>
            {isAimedAt ? (
              <Icon glyph={X} size={20} />
            ) : (
              <Avatar person={entry.addedBy} size={AVATAR_SIZE} />
            )}
          </View>
        </>
      }
    />
  );
}

const Label = ({ children }) => (
  <GroupHeading style={styles.label}>{children}</GroupHeading>
);

/** What people have added and, where that leaves room, what the wave has for afterwards. */
export function TvPartyQueue({ entries }) {
  const { t } = useTranslation('party');
  const hiddenCount = entries.length - SHOWN_ENTRIES;
  // A second label takes a row's place.
  const rowsTaken = entries.length && entries.length + 1;
  const filler = upcoming(usePlayerState(state => state.queue))
    .filter(item => item.source === 'party' && !item.partyEntryId)
    .slice(0, Math.max(0, ROWS_IN_VIEW - rowsTaken));
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.rows}
    >
      {entries.length > 0 && <Label>{t('upNext')}</Label>}
      {entries.slice(0, SHOWN_ENTRIES).map(entry => (
        <WaitingRow key={entry.id} entry={entry} />
      ))}
      {hiddenCount > 0 && (
        <Text tone="secondary">{t('more', { count: hiddenCount })}</Text>
      )}
      {filler.length > 0 && <Label>{t('waveFills')}</Label>}
      {filler.map(({ id, track }) => (
        <PartyTrackRow key={id} track={track} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 6, marginBottom: -24, marginHorizontal: -RING_ROOM },
  rows: { paddingHorizontal: RING_ROOM, paddingBottom: 8, gap: 3 },
  votes: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  end: { width: AVATAR_SIZE, alignItems: 'center' },
  label: { marginTop: 12, marginBottom: 4 },
});
