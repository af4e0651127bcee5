import { useId, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { tidyCode } from '../../../protocol/accounts.js';
import { SCREEN_CODE_LENGTH } from '../../../protocol/devices.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Button } from '../ui/Button.jsx';
import { Text } from '../ui/Text.jsx';
import { FieldNote, VERBATIM } from '../ui/TextField.jsx';

// A pasted link ends in its code.
const codeIn = typed =>
  tidyCode(typed.replace(/^\s*https?:\S*\//i, '')).slice(0, SCREEN_CODE_LENGTH);

function Cells({ code, isFocused, isInvalid }) {
  const styles = useStyles();
  const nextPlace = Math.min(code.length, SCREEN_CODE_LENGTH - 1);
  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({ length: SCREEN_CODE_LENGTH }, (_, place) => (
        <View
          key={place}
          style={[
            styles.cell,
            isFocused && place === nextPlace && styles.next,
            isInvalid && styles.invalid,
          ]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {code[place]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Takes the code that a TV shows. The cells only draw it: one unseen input lies over them. */
export function CodeForm({ label, hint, verb, initialCode = '', onSubmit }) {
  const styles = useStyles();
  const { t } = useTranslation('devices');
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const form = useForm({ defaultValues: { code: codeIn(initialCode) } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: {
      validate: code =>
        code.length === SCREEN_CODE_LENGTH ||
        t('codeIncomplete', { length: SCREEN_CODE_LENGTH }),
    },
  });
  const { submit, busy } = useSubmit(
    form,
    ({ code }) => onSubmit(code),
    () => 'code',
  );

  return (
    <View style={styles.form}>
      <View>
        <View>
          <Cells
            code={field.value}
            isFocused={isFocused}
            isInvalid={fieldState.invalid}
          />
          <TextInput
            {...VERBATIM}
            caretHidden
            ref={field.ref}
            value={field.value}
            onChangeText={typed => field.onChange(codeIn(typed))}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onSubmitEditing={submit}
            aria-label={label}
            aria-invalid={fieldState.invalid}
            aria-describedby={noteId}
            autoCapitalize="characters"
            autoComplete="off"
            enterKeyHint="go"
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
        <FieldNote id={noteId} error={fieldState.error?.message} hint={hint} />
      </View>
      <Button title={verb} busy={busy} onPress={submit} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  form: { maxWidth: 400, gap: 16 },
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  next: { borderWidth: 2.5, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS passes no touch to a view that is wholly see-through, and zooms in on text under 16.
  input: { width: '100%', opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
