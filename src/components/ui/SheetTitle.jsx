import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { InPopover } from './InPopover.js';
import { Heading, Text } from './Text.jsx';

const SMALL = { variant: 'label', tone: 'secondary', lines: 1 };

export function SheetTitle({ title, caption, lines }) {
  const { wide } = useLayout();
  const isSmall = useContext(InPopover);
  return (
    <View style={[styles.title, wide && !isSmall && styles.beforeClose]}>
      <Heading level={2} variant="sheet" lines={lines} {...(isSmall && SMALL)}>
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
