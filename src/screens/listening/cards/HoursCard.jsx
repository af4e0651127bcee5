import chunk from 'lodash/chunk.js';
import maxBy from 'lodash/maxBy.js';
import sum from 'lodash/sum.js';
import { useTranslation } from 'react-i18next';
import { HourGrid } from '../charts/HourGrid.jsx';
import { weekdayName } from '../words.js';
import { FigureCard } from './FigureCard.jsx';

const PARTS_OF_DAY = ['night', 'morning', 'afternoon', 'evening'];

const busiestPart = playsByHour =>
  maxBy(
    playsByHour.flatMap((hours, day) =>
      chunk(hours, 6).map((plays, part) => ({
        day,
        part: PARTS_OF_DAY[part],
        plays: sum(plays),
      })),
    ),
    'plays',
  );

export function HoursCard({ figures }) {
  const { t } = useTranslation('listening');
  const { day, part } = busiestPart(figures.playsByHour);
  return (
    <FigureCard
      title={t('hours.title')}
      note={t('hours.most', { context: part, weekday: weekdayName(day) })}
      width={420}
    >
      <HourGrid figures={figures} />
    </FigureCard>
  );
}
