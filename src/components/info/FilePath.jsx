import Folder from 'lucide-react-native/icons/folder';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';
import { useCopy } from '../ui/useCopy.js';

/** Where a file lies within its music folder. */
export function FilePath({ path }) {
  const styles = useStyles();
  const copyButton = useCopy('info');
  return (
    <View style={styles.box}>
      <Icon glyph={Folder} size={17} tone="secondary" />
      <Text selectable variant="caption" tone="secondary" style={styles.path}>
        {path}
      </Text>
      <IconButton iconSize={17} tone="accent" {...copyButton('path', path)} />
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
