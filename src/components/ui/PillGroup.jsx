import { StyleSheet, View } from 'react-native';
import { Button } from './Button.jsx';
import { Text } from './Text.jsx';

const IN_ONE_ROW = 5;

/** One choice among a few wrapping pills. `options` are `{ value, title }`; `fill` spreads them over one row where they fit. */
export function PillGroup({
  label,
  hideLabel,
  fill,
  options,
  value,
  onChange,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {!hideLabel && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      <View style={styles.pills}>
        {options.map(option => (
          <Button
            key={option.value}
            compact
            role="radio"
            aria-checked={option.value === value}
            kind={option.value === value ? 'chosen' : 'quiet'}
            title={option.title}
            onPress={() => onChange(option.value)}
            style={
              fill && [
                styles.filling,
                options.length > IN_ONE_ROW && styles.wrapping,
              ]
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  filling: { flexGrow: 1, paddingHorizontal: 4 },
  // Three to a row on a phone.
  wrapping: { flexBasis: 96 },
});
