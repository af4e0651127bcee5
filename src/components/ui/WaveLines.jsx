import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND } from '../../theme/palettes.js';

const STRANDS = 9;
const STEPS = 96;

function strandPath(strand) {
  const points = Array.from({ length: STEPS + 1 }, (_, step) => {
    const along = step / STEPS;
    const swell = 0.08 + 0.92 * Math.sin(Math.PI * along) ** 1.4;
    const height =
      (1 - strand * 0.045) *
      Math.sin((along - 0.53) * 8.4 + strand * 0.5 + Math.PI / 2);
    return `${(along * 100).toFixed(2)} ${(50 - 48 * swell * height).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}
const PATHS = Array.from({ length: STRANDS }, (_, strand) =>
  strandPath(strand),
);

/** Woodnote's mark of crossing strands, stretched over the box that `style` gives it. */
export function WaveLines({ style }) {
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        {PATHS.map((path, strand) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={BRAND.strand}
            strokeWidth={strand === 0 ? 2 : 1}
            strokeOpacity={0.8 - strand * 0.07}
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
    </View>
  );
}
