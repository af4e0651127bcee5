import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoverBackdrop } from '../../components/player/CoverBackdrop.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { useCurrentTrack } from '../../hooks/usePlayer.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

/** The remote starts on the last control that has this spread onto it, or onto a view around it. */
export const FIRST_FOCUS = { dataSet: { firstFocus: true } };

/** Keeps clear of the edges that some TVs cut off. The screen is at least 960 by 540. */
export const SAFE_AREA = {
  flex: 1,
  paddingHorizontal: 52,
  paddingVertical: 32,
};

/** What leads back to the TV's first screen, on every other one. */
export const WayBack = createContext(undefined);

export function TvFrame({ style, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const goBack = use(WayBack);
  return (
    <View style={styles.ground}>
      <CoverBackdrop artworkUrl={useCurrentTrack()?.artworkUrl} />
      <View style={[SAFE_AREA, styles.landscape, style]}>
        {children}
        {goBack && (
          <Button
            compact
            kind="quiet"
            icon={ArrowLeft}
            title={t('back')}
            onPress={goBack}
            style={styles.back}
          />
        )}
      </View>
    </View>
  );
}

/** The playing track on the left, and `children` beside it. */
export function TvColumns({ stage, children }) {
  const styles = useStyles();
  return (
    <TvFrame style={styles.columns}>
      <View style={styles.stage}>{stage}</View>
      <View style={styles.beside}>{children}</View>
    </TvFrame>
  );
}

const useStyles = themedStyles(colors => ({
  ground: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  // An upright tablet would pull the two columns apart.
  landscape: { maxHeight: 720 },
  columns: { flexDirection: 'row', gap: 48 },
  back: { position: 'absolute', top: 20, left: SAFE_AREA.paddingHorizontal },
  stage: { flex: 1, paddingTop: TOUCH_SIZE, justifyContent: 'center' },
  beside: { flex: 1 },
}));
