import union from 'lodash/union.js';
import without from 'lodash/without.js';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TEXT_MAX_CHARS } from '../../../../protocol/rules/values.js';
import { Icon } from '../../../components/ui/Icon.jsx';
import { Tappable } from '../../../components/ui/Tappable.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { RADIUS, TOUCH_SIZE } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';
import { BoxedInput } from './BoxedInput.jsx';
import { useSuggestions } from './useSuggestions.js';

function Name({ name, isChosen, ...press }) {
  const styles = useStyles();
  return (
    <Tappable feedback="shrink" style={styles.target} {...press}>
      <View style={[styles.name, isChosen && styles.chosen]}>
        <Text
          tone={isChosen ? 'accent' : 'text'}
          lines={1}
          style={styles.words}
        >
          {name}
        </Text>
        {isChosen && <Icon glyph={X} size={13} tone="accent" />}
      </View>
    </Tappable>
  );
}

/** One name or several. What is still being typed counts too, and the library's own names are offered. */
export function NamesInput({ condition, onChange, label, invalid }) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  const { field, names, typed } = condition;
  const [hasFocus, setHasFocus] = useState(false);
  const suggestions = useSuggestions(condition);
  const add = name =>
    name && onChange({ names: union(names, [name]), typed: '' });
  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.names,
          styles.box,
          hasFocus && styles.focused,
          invalid && styles.invalid,
        ]}
      >
        {names.map(name => (
          <Name
            key={name}
            isChosen
            name={name}
            label={t('playlists:removeNamed', { title: name })}
            onPress={() => onChange({ names: without(names, name) })}
          />
        ))}
        <BoxedInput
          label={label}
          aria-invalid={invalid}
          placeholder={
            names.length > 0 ? t('orAnother') : t(`hints.${field}`, '')
          }
          maxLength={TEXT_MAX_CHARS}
          value={typed}
          onChangeText={text => onChange({ typed: text })}
          onSubmitEditing={() => add(typed.trim())}
          blurOnSubmit={false}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={styles.input}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.offered}
      >
        {suggestions.map(name => (
          <Name key={name} name={name} onPress={() => add(name)} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  offered: { gap: 5 },
  box: {
    paddingHorizontal: 7,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flexGrow: 1,
    width: 44,
    marginVertical: -1,
    paddingHorizontal: 5,
    borderWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    marginVertical: -1,
    justifyContent: 'center',
  },
  name: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.hairline, backgroundColor: colors.tinted },
  words: { flexShrink: 1 },
}));
