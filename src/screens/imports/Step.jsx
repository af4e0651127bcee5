import { View } from 'react-native';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

export function Step({ number, title, aside, children }) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.head}>
        <View aria-hidden style={styles.number}>
          <Text variant="small" tone="accent">
            {number}
          </Text>
        </View>
        <Heading level={2} variant="block" style={styles.title}>
          {title}
        </Heading>
        {aside ? (
          <Text
            variant="caption"
            tone="secondary"
            lines={1}
            style={styles.aside}
          >
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  step: { gap: 12 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tinted,
  },
  title: { flexGrow: 1 },
  aside: { flexShrink: 1 },
}));
