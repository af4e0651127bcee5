import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { Heading, Text } from './Text.jsx';

export function SheetTitle({ title, caption, lines }) {
  const { wide } = useLayout();
  return (
    <View style={[styles.title, wide && styles.beforeClose]}>
      <Heading level={2} variant="sheet" lines={lines}>
        {title}
      </Heading>
      {caption ? (
        <Text variant="caption" tone="secondary" lines={lines}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 3 },
  beforeClose: { paddingRight: 32 },
});
