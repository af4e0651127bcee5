import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/theme.js';

/** Goes beside words that say what is being waited for. */
export function Spinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size="small" color={colors.accent} />;
}
