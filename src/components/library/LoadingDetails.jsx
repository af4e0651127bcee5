import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { Blank, Loading } from '../ui/Loading.jsx';
import { DetailHeader } from './DetailHeader.jsx';
import { BlankRow } from './SubjectRow.jsx';

const BlankCover = ({ size }) => (
  <Blank width={size} height={size} radius={RADIUS.cover} />
);

/** Blanks in the shape of a DetailHeader over some tracks. */
export const LoadingDetails = () => (
  <Loading>
    <DetailHeader Picture={BlankCover} cover={{}}>
      <View style={styles.words}>
        <Blank width="70%" height={32} />
        <Blank width="40%" height={14} />
        <Blank width={134} height={TOUCH_SIZE} radius={RADIUS.pill} />
      </View>
    </DetailHeader>
    {Array.from({ length: 4 }, (_, index) => (
      <BlankRow key={index} />
    ))}
  </Loading>
);

const styles = StyleSheet.create({ words: { maxWidth: 420, gap: 16 } });
