import { View } from 'react-native';
import { useTheme } from '../../theme/theme.js';

/** `glyph` is a Lucide icon, imported by its own path so that phones bundle only those in use. */
export function Icon({
  glyph: Glyph,
  size = 22,
  tone = 'text',
  filled = false,
}) {
  const { colors } = useTheme();
  const color = colors[tone] ?? tone;
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={color}
        fill={filled ? color : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
}
