import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { BRAND, PALETTES } from '../../theme/palettes.js';

function drawModules(text) {
  const { size, data } = encode(text, { ecc: 'M', border: 3 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { modules: size, path: squares.join('') };
}

/** Dark on light in every theme, which is what cameras read best. */
export function QrCode({ text, label, size }) {
  const { modules, path } = useMemo(() => drawModules(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} rx={2} fill={BRAND.cream} />
        <Path d={path} fill={PALETTES.sand.colors.text} />
      </Svg>
    </View>
  );
}
