import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/ui/Notice.jsx';
import { PageList } from '../../../components/ui/PageList.jsx';
import { Heading, Text } from '../../../components/ui/Text.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useListener } from '../../../hooks/useServices.js';
import { AddBar } from './AddBar.jsx';
import { PlayingNow } from './PlayingNow.jsx';
import { RoomHeading } from './RoomHeading.jsx';
import { useSteadyRows } from './steadyRows.js';
import { WaitingTrack } from './WaitingTrack.jsx';

export const ROOM_WIDTH = 1200;

function UpNext({ party, above, ...list }) {
  const { t } = useTranslation('party');
  const isHost = useListener().user.id === party.host.id;
  const [rows, steadying] = useSteadyRows(party.queue);

  const renderRow = ({ item, index }) => (
    <>
      {item.round > rows[index - 1]?.round && (
        <Text variant="label" tone="secondary" style={styles.round}>
          {t(item.round === 1 ? 'nextRound' : 'laterRound')}
        </Text>
      )}
      <WaitingTrack entry={item} isHost={isHost} />
    </>
  );
  const header = (
    <View style={styles.stack}>
      {above}
      <View style={styles.upNext}>
        <Heading level={2} variant="section">
          {t('upNext')}
        </Heading>
        <Text variant="caption" tone="secondary">
          {t('votesLead')}
        </Text>
      </View>
    </View>
  );

  return (
    <View style={styles.fill} {...steadying}>
      <PageList
        narrow
        data={rows}
        keyExtractor={entry => entry.id}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Notice
            icon={ListMusic}
            title={t('empty.title')}
            caption={t('empty.caption')}
          />
        }
        contentContainerStyle={styles.rows}
        {...list}
      />
    </View>
  );
}

/**
 * A party as its people see it on their own devices. `open` takes `add` or `people`, `clearance` is the
 * room to leave at the foot, and `scrolling` has the props for a list that scrolls the whole page.
 */
export function PartyRoom({ party, open, controls, clearance, scrolling }) {
  const { gutter, roomy } = useLayout();
  const top = (
    <>
      <RoomHeading party={party} onPeople={() => open('people')} />
      <PlayingNow party={party} />
      {controls}
    </>
  );
  const addBar = style => (
    <AddBar party={party} onAdd={() => open('add')} style={style} />
  );

  return roomy ? (
    <View style={styles.columns}>
      <View style={styles.fill}>
        <ScrollView
          contentContainerStyle={[styles.stack, { paddingHorizontal: gutter }]}
        >
          {top}
          {addBar()}
        </ScrollView>
      </View>
      <UpNext party={party} />
    </View>
  ) : (
    <>
      <UpNext party={party} above={top} {...scrolling} />
      {addBar({ paddingHorizontal: gutter, paddingBottom: clearance })}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', maxWidth: ROOM_WIDTH },
  stack: { gap: 18, paddingBottom: 8 },
  upNext: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  rows: { paddingBottom: 8 },
  round: { paddingTop: 14, paddingBottom: 4 },
});
