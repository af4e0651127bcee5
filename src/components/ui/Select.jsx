import groupBy from 'lodash/groupBy.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles, useTheme } from '../../theme/theme.js';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';

// Safari zooms in on a control with smaller text.
const UNSEEN = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  fontSize: 16,
  cursor: 'pointer',
};

/** The browser's own list lies unseen over the box, and brings its keys and its search by typing. */
function BrowserSelect({ label, options, value, onChange, style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  const look = { color: colors.text, backgroundColor: colors.surface };
  const list = some =>
    some.map(option => (
      <option key={option.value} value={option.value}>
        {option.title}
      </option>
    ));
  return (
    <View style={[style, hasFocus && styles.focused]}>
      {children}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={{ ...UNSEEN, ...look }}
      >
        {Object.entries(groupBy(options, ({ group }) => group ?? '')).map(
          ([group, some]) =>
            group ? (
              <optgroup key={group} label={group}>
                {list(some)}
              </optgroup>
            ) : (
              list(some)
            ),
        )}
      </select>
    </View>
  );
}

function SheetSelect({ label, title, options, value, onChange, ...box }) {
  const { sheets } = useServices();
  const choice = { title: label, options, value, onChoose: onChange };
  return (
    <Tappable
      label={label}
      aria-valuetext={title}
      onPress={() => sheets.open('choice', choice)}
      {...box}
    />
  );
}

const Chooser = Platform.OS === 'web' ? BrowserSelect : SheetSelect;

/** One choice among many `options`, which are `{ value, title, group }` with texts as values. A `pill` stands in a sentence. */
export function Select({ pill, style, ...choice }) {
  const styles = useStyles();
  const title = choice.options.find(
    ({ value }) => value === choice.value,
  )?.title;
  return (
    <Chooser
      title={title}
      style={[styles.box, pill && styles.pill, style]}
      {...choice}
    >
      <Text
        aria-hidden
        variant="row"
        tone={pill ? 'accent' : 'text'}
        lines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <Icon
        glyph={ChevronDown}
        size={15}
        tone={pill ? 'accent' : 'secondary'}
      />
    </Chooser>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: TOUCH_SIZE,
    paddingLeft: 12,
    paddingRight: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pill: {
    minWidth: 80,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    borderColor: colors.accent,
    backgroundColor: colors.tinted,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  focused: {
    outlineWidth: 2,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
}));
