import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldsIn } from '../../../../protocol/rules/fields.js';
import { TrackRow } from '../../../components/library/TrackRow.jsx';
import { Button } from '../../../components/ui/Button.jsx';
import { Notice } from '../../../components/ui/Notice.jsx';
import { Heading, Text } from '../../../components/ui/Text.jsx';
import { useListener } from '../../../hooks/useServices.js';
import { roughLength } from '../../../i18n/durations.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { ColumnHeads, TrackValues, columnsFor } from './resultColumns.jsx';

/** What the rules choose now: how much, and its first tracks with the values that they were chosen by. */
export const LiveResults = memo(function LiveResults({ preview, columnCount }) {
  const { t } = useTranslation('rules');
  const { library } = useListener();
  const { rules, items, trackCount, durationMs, artistCount } = preview;
  const columns = columnsFor(fieldsIn(JSON.parse(rules)), columnCount);
  const playFrom = index =>
    library.playFrom(
      { rules, sort: 'rules' },
      {
        page: { items, total: trackCount },
        index,
        context: { kind: 'library', name: t('playlists:smart') },
      },
    );
  if (trackCount === 0) {
    return (
      <Notice
        role="status"
        icon={SearchX}
        title={t('playlists:nothingFits')}
        caption={t('nothingFitsHint')}
      />
    );
  }
  return (
    <>
      <View style={styles.head}>
        <View role="status" style={styles.fill}>
          <Heading level={2} variant="section">
            {t('library:count.tracks', { count: trackCount })}
          </Heading>
          <Text variant="caption" tone="secondary">
            {joinFacts(
              roughLength(t, durationMs),
              t('library:count.artists', { count: artistCount }),
            )}
          </Text>
        </View>
        <Button
          compact
          iconFilled
          kind="quiet"
          icon={Play}
          title={t('playThese')}
          onPress={() => playFrom(0)}
        />
      </View>
      <ColumnHeads columns={columns} />
      {items.map((track, index) => (
        <TrackRow
          key={track.id}
          track={track}
          index={index}
          onPlay={playFrom}
          caption={track.artistName}
          trailing={<TrackValues track={track} columns={columns} />}
          action={null}
        />
      ))}
      {trackCount > items.length && (
        <Text tone="secondary" style={styles.more}>
          {t('playlists:andMore', { count: trackCount - items.length })}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  more: { paddingTop: 12, textAlign: 'center' },
});
