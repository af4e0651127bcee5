import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text.jsx';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { gradient } from '../../../theme/gradient.js';
import { BRAND } from '../../../theme/palettes.js';
import { WaveTrend, finishShare, picksIn } from '../charts/WaveTrend.jsx';
import { FigureCard } from './FigureCard.jsx';

const { cream } = BRAND;

export function WaveTrendCard({ figures }) {
  const { t } = useTranslation('listening');
  const { waveLikes } = figures;
  return (
    <FigureCard
      title={t('wave.title')}
      width={280}
      tone={cream}
      style={styles.card}
    >
      <View accessible style={styles.share}>
        <Text variant="display" tone={cream}>
          {t('share', { share: finishShare(figures) })}
        </Text>
        <Text variant="caption" tone={cream} style={styles.caption}>
          {t('wave.caption')}
        </Text>
      </View>
      <WaveTrend figures={figures} />
      <Text variant="caption" tone={cream}>
        {joinFacts(
          t('wave.picks', { count: picksIn(figures) }),
          waveLikes && t('wave.likes', { count: waveLikes }),
        )}
      </Text>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: BRAND.bark, ...gradient(BRAND.wave) },
  share: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  caption: { flex: 1 },
});
