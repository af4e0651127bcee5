import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spanAround, splitSpan } from '../../../protocol/calendar.js';
import { Select } from '../../components/ui/Select.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { formatDay } from './words.js';

// Where each lies in a day's text, and how it is shown.
const PARTS = {
  day: { start: 8, end: 10, format: { day: 'numeric' } },
  month: { start: 5, end: 7, format: { month: 'long' } },
  year: { start: 0, end: 4, format: { year: 'numeric' } },
};

/** The 31st becomes the last day of a shorter month. */
function withPart(day, { start, end }, text) {
  const changed = day.slice(0, start) + text + day.slice(end);
  return min([changed, spanAround('month', changed).to]);
}

function DayChoice({ words, day, years, onChange }) {
  const { t } = useTranslation('listening');
  const among = {
    day: spanAround('month', day),
    month: spanAround('year', day),
    year: years,
  };
  return (
    <View style={styles.choice}>
      <Text variant="label" tone="secondary">
        {t(`${words}.title`)}
      </Text>
      <View style={styles.parts}>
        {Object.entries(PARTS).map(([unit, part]) => (
          <Select
            key={unit}
            label={t(`${words}.${unit}`)}
            value={day.slice(part.start, part.end)}
            options={splitSpan(among[unit], unit).map(({ from }) => ({
              value: from.slice(part.start, part.end),
              title: formatDay(from, part.format),
            }))}
            onChange={text => onChange(withPart(day, part, text))}
            style={styles.part}
          />
        ))}
      </View>
    </View>
  );
}

/** The two ends of a custom period. One that is moved past the other takes it along. */
export function CustomDays({ period, today, firstDay, onChange }) {
  const { from, to } = period;
  const years = { from: min([firstDay, from]), to: max([today, to]) };
  return (
    <View style={styles.ends}>
      <DayChoice
        words="period.from"
        day={from}
        years={years}
        onChange={day => onChange({ ...period, from: day, to: max([day, to]) })}
      />
      <DayChoice
        words="period.to"
        day={to}
        years={years}
        onChange={day =>
          onChange({ ...period, from: min([day, from]), to: day })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 22,
    rowGap: 10,
  },
  choice: { flexGrow: 1, flexBasis: 270, maxWidth: 380, gap: 6 },
  parts: { flexDirection: 'row', gap: 6 },
  part: { flexGrow: 1, flexShrink: 1 },
});
