import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useTheme } from '../../../theme/theme.js';
import { FONTS } from '../../../theme/typography.js';

// Map coordinates run to about 1, which is too fine for a path.
const PATH_UNITS = 1000;
const SHADES = [0.4, 0.55, 0.75];
const LARGEST_DOT = 7;
const MIDDLE_TO_BASELINE = 4;
const HEART = 'M0 4.6C-8-1-3-7.4 0-2.8C3-7.4 8-1 0 4.6Z';

/** Each dot is a stroke of no length with round ends, so thousands make only three paths. */
const dotPaths = dots =>
  SHADES.map((_, shade) =>
    dots
      .filter((dot, index) => index % SHADES.length === shade)
      .map(
        ({ x, y }) =>
          `M${(x * PATH_UNITS).toFixed(1)} ${(y * PATH_UNITS).toFixed(1)}h.01`,
      )
      .join(''),
  );

function Dots({ dots, frame }) {
  const { colors } = useTheme();
  const paths = useMemo(() => dotPaths(dots), [dots]);
  const origin = frame.toScreen({ x: 0, y: 0 });
  const scale = frame.scale / PATH_UNITS;
  // The more room each dot has, the larger and stronger it is drawn.
  const size = Math.min(
    2 + (0.06 * frame.scale) / Math.sqrt(dots.length),
    LARGEST_DOT,
  );
  const strength = Math.sqrt(size / LARGEST_DOT);
  return (
    <G
      transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}
      stroke={colors.text}
      strokeWidth={size / scale}
      strokeLinecap="round"
    >
      {paths.map((path, shade) => (
        <Path key={shade} d={path} strokeOpacity={SHADES[shade] * strength} />
      ))}
    </G>
  );
}

function Label({ title, x, y }) {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const lettering = {
    x,
    y: y + MIDDLE_TO_BASELINE,
    textAnchor: 'middle',
    fontFamily: FONTS.medium,
    fontSize: 11,
    letterSpacing: 0.9,
  };
  const words = title.toLocaleUpperCase(i18n.language);
  return (
    <>
      <Text
        {...lettering}
        stroke={colors.surface}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {words}
      </Text>
      <Text {...lettering} fill={colors.text}>
        {words}
      </Text>
    </>
  );
}

export function MapDrawing({ frame, map, labels, pick, chosen }) {
  const { colors } = useTheme();
  const coordinates = dot => {
    const { x, y } = frame.toScreen(dot);
    return `${x} ${y}`;
  };
  const at = dot => `translate(${coordinates(dot)})`;
  const named = map.regions.filter(region =>
    labels.some(({ key }) => key === region.key),
  );
  const links = pick.neighbors.map(
    liked => `M${coordinates(pick)}L${coordinates(liked)}`,
  );
  return (
    <Svg aria-hidden width={frame.width} height={frame.height}>
      {named.map(region => (
        <Circle
          key={region.key}
          transform={at(region)}
          r={region.radius * frame.scale}
          fill={colors.text}
          fillOpacity={0.035}
        />
      ))}
      <Dots dots={map.dots} frame={frame} />
      <Path d={links.join('')} stroke={colors.accent} strokeWidth={1.2} />
      {labels.map(({ key, ...label }) => (
        <Label key={key} {...label} />
      ))}
      {pick.neighbors.map(liked => (
        <G key={liked.trackId} transform={at(liked)}>
          <Circle r={10} fill={colors.surface} stroke={colors.accent} />
          <Path d={HEART} fill={colors.accent} />
        </G>
      ))}
      <G id="playing-dot" transform={at(pick)}>
        <Circle r={22} fill={colors.wash} />
        <Circle
          r={8}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </G>
      {chosen && (
        <Circle
          transform={at(chosen)}
          r={12}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
