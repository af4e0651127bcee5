import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLibrarySummary } from '../../components/library/useLibrary.js';
import { Page } from '../../components/ui/Page.jsx';
import { Heading } from '../../components/ui/Text.jsx';
import { SavedWaveChips } from '../../components/wave/SavedWaveChips.jsx';
import { WaveCard } from '../../components/wave/WaveCard.jsx';
import { useLayout, usePageWidth } from '../../hooks/useLayout.js';
import { useNow } from '../../hooks/useNow.js';
import { usePointerUse } from '../../hooks/usePointerUse.js';
import { useSize } from '../../hooks/useSize.js';
import { SECTION_GAP } from '../../theme/metrics.js';
import { ElsewhereCard } from './ElsewhereCard.jsx';
import { Shelves } from './Shelves.jsx';
import { WeekLink } from './YourWeek.jsx';

function partOfDay(nowMs) {
  const hour = new Date(nowMs).getHours();
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function Greeting() {
  const { t } = useTranslation();
  const { wide } = useLayout();
  return (
    <View style={styles.greeting}>
      <Heading variant={wide ? 'page' : 'headline'} style={styles.words}>
        {t(`greeting.${partOfDay(useNow())}`)}
      </Heading>
      {wide && <WeekLink />}
    </View>
  );
}

/** While its room `isKept`, a section that leaves it does not pull up those below. */
function KeptRoom({ isKept, children }) {
  const [{ height }, onLayout] = useSize();
  return (
    <View
      onLayout={onLayout}
      style={[styles.sections, isKept && { minHeight: height }]}
    >
      {children}
    </View>
  );
}

export default function HomeScreen() {
  const { gutter } = useLayout();
  const [pageWidth, onLayout] = usePageWidth();
  const [isInUse, pointerHandlers] = usePointerUse();
  const libraryIsEmpty = useLibrarySummary().data?.tracks === 0;
  const width = Math.max(0, pageWidth - 2 * gutter);
  return (
    <View style={styles.page} onLayout={onLayout} {...pointerHandlers}>
      <Page tab refreshable>
        <Greeting />
        <KeptRoom isKept={isInUse}>
          <WaveCard width={width} disabled={libraryIsEmpty} />
          <SavedWaveChips style={styles.savedWaves} />
          <ElsewhereCard isInUse={isInUse} />
        </KeptRoom>
        <Shelves width={width} isInUse={isInUse} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  sections: { gap: SECTION_GAP },
  greeting: {
    marginBottom: 14 - SECTION_GAP,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 16,
  },
  words: { flex: 1 },
  savedWaves: { marginTop: 10 - SECTION_GAP, marginBottom: -4 },
});
