import ArrowUp from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagePadding } from '../../../hooks/useLayout.js';
import { useStore } from '../../../hooks/useStore.js';
import { SECTION_GAP } from '../../../theme/metrics.js';
import { useBarClearance } from '../../selection/useBarClearance.js';
import { Button } from '../../ui/Button.jsx';
import { FrostedPanel } from '../../ui/FrostedPanel.jsx';
import { IconButton } from '../../ui/IconButton.jsx';

/** Floats over a list: the way to its top, the current initial, and a retry for rows that failed. */
export function ScrollControls({
  topPosition,
  initials,
  onTop,
  onJump,
  onRetry,
}) {
  const { t } = useTranslation('library');
  const bottom =
    usePagePadding().paddingBottom - SECTION_GAP / 2 + useBarClearance();
  const initial = useStore(
    topPosition,
    position => initials?.findLast(({ offset }) => offset <= position)?.label,
  );
  return (
    <FrostedPanel style={[styles.panel, { bottom }]}>
      <IconButton
        icon={ArrowUp}
        iconSize={18}
        label={t('toTop')}
        onPress={onTop}
      />
      {initial && (
        <Button
          compact
          kind="link"
          title={initial}
          label={t('jumpFrom', { initial })}
          onPress={onJump}
          style={styles.initial}
        />
      )}
      {onRetry && (
        <Button
          compact
          kind="link"
          title={t('retryRows')}
          onPress={() => onRetry()}
        />
      )}
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  initial: { minWidth: 50 },
});
