import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Cover } from '../../components/ui/Cover.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { themedStyles } from '../../theme/theme.js';
import { fitQuery, isPlaylistGone } from '../../wave/waveApi.js';

const COVER_SIZE = 48;

function describeFit(t, { data, error }, { mood, activity }) {
  if (isPlaylistGone(error)) {
    return t('from.playlistGone');
  }
  if (!data) {
    return t(error ? 'fit.unknown' : 'fit.counting');
  }
  if (data.allowed === 0) {
    return t('fit.nothing');
  }
  const needsSound = mood !== 'any' || activity !== 'any';
  return joinFacts(
    t('fit.count', { count: data.fitting }),
    needsSound && data.analysed < data.total / 2 && t('fit.unanalysed'),
  );
}

/** A sheet's title, with the count and some covers of the tracks that fit the `settings`. */
export function FitHeader({ title, settings }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  const { wide, cramped } = useLayout();
  const online = useOnline();
  const fit = useQuery({
    ...fitQuery(useListener().api, settings),
    enabled: online,
    placeholderData: keepPreviousData,
  });
  const artworkUrls = (online && fit.data?.artworkUrls) || [];
  return (
    <View style={[styles.head, wide && styles.beforeClose]}>
      <View style={styles.words}>
        <Heading level={2} variant="section">
          {title}
        </Heading>
        <Text role="status" variant="caption" tone="secondary">
          {online ? describeFit(t, fit, settings) : t('fit.offline')}
        </Text>
      </View>
      {artworkUrls
        .slice(0, cramped ? 2 : undefined)
        .map((artworkUrl, place) => (
          <Cover
            key={place}
            artworkUrl={artworkUrl}
            size={COVER_SIZE}
            style={[styles.cover, place > 0 && styles.overlapping]}
          />
        ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  head: { minHeight: COVER_SIZE, flexDirection: 'row' },
  beforeClose: { paddingRight: 40 },
  words: { flex: 1, gap: 2, paddingRight: 8 },
  cover: { borderWidth: 2, borderRadius: 9, borderColor: colors.surface },
  overlapping: { marginLeft: -16 },
}));
