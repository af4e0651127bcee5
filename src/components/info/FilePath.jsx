import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';

/** Where a file lies within its music folder. */
export function FilePath({ path }) {
  const styles = useStyles();
  const { t } = useTranslation('info');
  const { platform, toasts } = useListener();
  const copying = useMutation({
    mutationFn: () => platform.sharing.copy(path),
    onError: error => toasts.showFailure(error),
  });
  return (
    <View style={styles.box}>
      <Icon glyph={Folder} size={17} tone="secondary" />
      <Text selectable variant="caption" tone="secondary" style={styles.path}>
        {path}
      </Text>
      <IconButton
        icon={copying.data ? Check : Copy}
        iconSize={17}
        tone="accent"
        label={t(copying.data ? 'pathCopied' : 'copyPath')}
        onPress={() => copying.mutate()}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    paddingLeft: 14,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  path: { flex: 1, paddingLeft: 10, paddingVertical: 10 },
}));
