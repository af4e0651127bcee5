import { StyleSheet, View } from 'react-native';
import { Tappable } from './Tappable.jsx';

/** A control laid over words, so that its short `label` does not hide them from a screen reader. */
export function TappableOver({ style, children, ...press }) {
  const { borderRadius } = StyleSheet.flatten(style);
  return (
    <View style={style}>
      {children}
      <Tappable
        style={[StyleSheet.absoluteFill, styles.wide, { borderRadius }]}
        {...press}
      />
    </View>
  );
}

// The browsers of older TVs do not stretch a button between its left and right.
const styles = StyleSheet.create({ wide: { minWidth: '100%' } });
