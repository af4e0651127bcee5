import truncate from 'lodash/truncate.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/ui/Tappable.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { RADIUS, READABLE_WIDTH, TOUCH_SIZE } from '../../theme/metrics.js';

const OPENING = { length: 180, separator: /[,.]? /, omission: '…' };

/** The opening lines of an artist's biography, and the rest on request. */
export function Biography({ text }) {
  const { t } = useTranslation('library');
  const [isOpen, setOpen] = useState(false);
  const opening = truncate(text.split('\n', 1)[0], OPENING);
  return (
    <View style={styles.column}>
      <Text tone="secondary" selectable>
        {isOpen ? text : opening}
      </Text>
      {opening !== text && (
        <Tappable
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.toggle}
        >
          <Text variant="label" tone="accent">
            {t(isOpen ? 'readLess' : 'readMore')}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: READABLE_WIDTH },
  toggle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    marginLeft: -12,
    marginBottom: -14,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
});
