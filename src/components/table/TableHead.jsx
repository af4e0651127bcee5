import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Columns from 'lucide-react-native/icons/columns-3';
import Heart from 'lucide-react-native/icons/heart';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ALPHABETICAL_SORTS } from '../../../protocol/browsing.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';
import { CELL_STYLES, HEAD_HEIGHT } from './columns.js';

/** The others start with the newest, the longest or the most. */
const RISING_SORTS = [...ALPHABETICAL_SORTS, 'own', 'trackArtist'];

const Label = ({ children, tone = 'secondary' }) => (
  <Text variant="label" tone={tone} lines={1}>
    {children}
  </Text>
);

function SortingHeading({ column, sort, sorting, lastPressed }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  const button = useRef(null);
  const isOwn = sort === 'own';
  const isSorted = sort === sorting.sort;
  const isMarked = isSorted && (!isOwn || sorting.reverse);
  const rises = RISING_SORTS.includes(sort) !== Boolean(sorting.reverse);
  const direction = rises ? 'ascending' : 'descending';

  // A new sort can mount the list anew, at the top of its page. The focus brings the heading back in sight.
  useEffect(() => {
    if (lastPressed?.current?.sort === sort) {
      button.current.focus();
      // After a click, Space is meant for the music.
      if (lastPressed.current.wasClick) {
        button.current.blur();
      }
      lastPressed.current = null;
    }
  }, [lastPressed, sort]);

  function choose({ detail }) {
    if (lastPressed) {
      lastPressed.current = { sort, wasClick: detail > 0 };
    }
    sorting.choose(sort);
  }
  return (
    <View
      role="columnheader"
      aria-sort={isSorted ? direction : undefined}
      style={styles[column.name]}
    >
      <Tappable
        ref={button}
        repeats
        label={isOwn ? t('table.ownOrder') : t(`columns.${column.name}`)}
        onPress={choose}
        style={[styles.button, column.atEnd && styles.arrowFirst]}
      >
        <Label tone={isMarked ? 'accent' : undefined}>
          {isOwn ? '#' : t(`columns.${column.name}`)}
        </Label>
        {isMarked && (
          <Icon glyph={rises ? ArrowUp : ArrowDown} size={12} tone="accent" />
        )}
      </Tappable>
    </View>
  );
}

function PlainHeading({ name }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  const { sheets } = useServices();
  const drawn = {
    lead: <View role="img" aria-label={t('player:play')} />,
    liked: (
      <View role="img" aria-label={t('columns.liked')}>
        <Icon glyph={Heart} size={14} tone="secondary" />
      </View>
    ),
    more: (
      <IconButton
        icon={Columns}
        iconSize={16}
        size={28}
        tone="secondary"
        label={t('table.chooseColumns')}
        onPress={() => sheets.open('columns')}
      />
    ),
  };
  return (
    <View role="columnheader" style={styles[name]}>
      {drawn[name] ?? <Label>{t(`columns.${name}`)}</Label>}
    </View>
  );
}

/** The headings, which stay in sight. One press sorts by a column, and the next reverses it. */
export const TableHead = memo(function TableHead({
  columns,
  isOverRows,
  ...heading
}) {
  const styles = useStyles();
  return (
    <View
      role="row"
      aria-rowindex={1}
      style={[styles.head, isOverRows && styles.opaque]}
    >
      {columns.map(column => {
        const { name, sorts } = column;
        const sort = sorts.find(each => heading.sorting.sorts?.includes(each));
        return sort ? (
          <SortingHeading key={name} column={column} sort={sort} {...heading} />
        ) : (
          <PlainHeading key={name} name={name} />
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  ...CELL_STYLES,
  head: {
    position: 'sticky',
    top: 0,
    zIndex: 1,
    height: HEAD_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  // Until then a page's tint shows through.
  opaque: { backgroundColor: colors.background },
  button: {
    minWidth: 24,
    height: 28,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.thumb,
  },
  arrowFirst: { flexDirection: 'row-reverse' },
}));
