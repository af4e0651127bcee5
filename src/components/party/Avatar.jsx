import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import { BRAND, DEEP_GROUNDS } from '../../theme/palettes.js';
import { initialOf } from '../ui/Cover.jsx';
import { Text } from '../ui/Text.jsx';

const colourOf = ({ id }) =>
  DEEP_GROUNDS[
    sumBy([...id], letter => letter.charCodeAt(0)) % DEEP_GROUNDS.length
  ];

/** A few letters on a disc. */
export function Disc({ size, colour, tone, style, children }) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      aria-hidden
      style={[styles.disc, shape, { backgroundColor: colour }, style]}
    >
      <Text variant="row" tone={tone} allowFontScaling={false}>
        {children}
      </Text>
    </View>
  );
}

/** A person's initial, in a colour that is the same on every screen. */
export const Avatar = ({ person, ...disc }) => (
  <Disc colour={colourOf(person)} tone={BRAND.cream} {...disc}>
    {initialOf(person.username)}
  </Disc>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
