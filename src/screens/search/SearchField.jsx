import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { SEARCH_MAX_CHARS } from '../../../protocol/browsing.js';
import { Icon } from '../../components/ui/Icon.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { VERBATIM } from '../../components/ui/TextField.jsx';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles, useTheme } from '../../theme/theme.js';
import { FONTS, TEXT_SCALE_MAX } from '../../theme/typography.js';

export function SearchField({ value, onChange, onSubmit }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('library');
  const { device } = useServices().platform;
  const input = useRef(null);
  return (
    <View style={styles.field}>
      <TextInput
        ref={input}
        autoFocus
        aria-label={t('common:search')}
        placeholder={t('search.placeholder')}
        maxFontSizeMultiplier={TEXT_SCALE_MAX}
        placeholderTextColor={colors.tertiary}
        selectionColor={colors.glow}
        enterKeyHint="search"
        autoComplete="off"
        maxLength={SEARCH_MAX_CHARS}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        // With no keyboard to put away, a blur would only turn further typing into shortcuts.
        blurOnSubmit={device.kind !== 'computer'}
        style={[styles.input, value !== '' && styles.beforeClear]}
        {...VERBATIM}
      />
      <View style={styles.glass}>
        <Icon glyph={Search} size={18} tone="secondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          label={t('search.clear')}
          onPress={() => {
            onChange('');
            input.current.focus();
          }}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { flex: 1, marginRight: 14, justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingLeft: TOUCH_SIZE,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    outlineColor: colors.accent,
  },
  beforeClear: { paddingRight: TOUCH_SIZE },
  glass: { position: 'absolute', left: 16, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
}));
