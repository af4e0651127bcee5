import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, TextInput, View } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles, useTheme } from '../../theme/theme.js';
import { FONTS, TEXT_SCALE_MAX } from '../../theme/typography.js';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

/** A sheet has an input of its own, which lifts it above the keyboard. */
export const InputContext = createContext(TextInput);

/** Spread onto a field whose text is no prose: an address, a username, a code. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

/** A labelled input of a react-hook-form form, with its error or `hint` beneath. */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  secret,
  ...input
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const Input = useContext(InputContext);
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const { field, fieldState } = useController({ control, name, rules });
  const error = fieldState.error?.message;
  return (
    <View>
      <Text aria-hidden variant="label" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.box}>
        <Input
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          aria-describedby={noteId}
          secureTextEntry={secret && !revealed}
          maxFontSizeMultiplier={TEXT_SCALE_MAX}
          placeholderTextColor={colors.tertiary}
          selectionColor={colors.glow}
          style={[
            styles.input,
            secret && styles.beforeButton,
            error && styles.invalid,
          ]}
          {...(secret && VERBATIM)}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            iconSize={19}
            tone="secondary"
            label={t(revealed ? 'hideTyped' : 'showTyped')}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
}

/** An error, announced as it appears, or else a hint. */
export function FieldNote({ id, error, hint }) {
  const styles = useStyles();
  // A phone's screen reader makes nothing of the role.
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  return error || hint ? (
    <Text
      id={id}
      role={error ? 'alert' : undefined}
      variant="caption"
      tone={error ? 'danger' : 'secondary'}
      style={styles.note}
    >
      {error || hint}
    </Text>
  ) : null;
}

/** Says why a request failed, if it did. */
export function FailureNote({ error }) {
  const errorText = useErrorText();
  return <FieldNote error={error && errorText(error)} />;
}

const useStyles = themedStyles(colors => ({
  label: { marginBottom: 6 },
  box: { justifyContent: 'center' },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    outlineColor: colors.accent,
  },
  beforeButton: { paddingRight: TOUCH_SIZE + 6 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  reveal: { position: 'absolute', right: 3 },
  note: { paddingTop: 6 },
}));
