import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button.jsx';
import { Cover } from '../../../components/ui/Cover.jsx';
import { Icon } from '../../../components/ui/Icon.jsx';
import { Row } from '../../../components/ui/Row.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { toggleState } from '../../../components/ui/toggleState.js';
import { themedStyles } from '../../../theme/theme.js';
import { historyFacts, itemTitle, trackFacts } from './itemFacts.js';

const ARROW_SIZE = 16;

export function ItemHeadings({ verdict, state, hasColumns }) {
  const styles = useStyles();
  const { t } = useTranslation('imports');
  const heading = (words, style) => (
    <Text variant="label" tone="secondary" style={style}>
      {t(words)}
    </Text>
  );
  return hasColumns && verdict !== 'missing' ? (
    <View style={[styles.columns, styles.headings]}>
      {heading('items.inHistory', styles.column)}
      <View style={styles.arrow} />
      {heading(
        verdict === 'unsure' ? 'items.closest' : 'items.inLibrary',
        styles.column,
      )}
      {verdict === 'unsure' &&
        heading('items.same', [styles.answerColumn, styles.atEnd])}
    </View>
  ) : (
    heading(
      hasColumns ? 'items.inHistory' : `verdicts.${verdict}.${state}`,
      styles.headings,
    )
  );
}

function Answer({ title, answer, onAnswer, style }) {
  const styles = useStyles();
  const { t } = useTranslation('imports');
  if (!onAnswer) {
    return (
      <Text
        variant="caption"
        tone={answer ? 'success' : 'secondary'}
        style={[style, styles.atEnd]}
      >
        {t(answer ? 'items.taken' : 'items.leftOut')}
      </Text>
    );
  }
  const choice = (value, word) => (
    <Button
      compact
      repeats
      kind={answer === value ? 'chosen' : 'quiet'}
      icon={answer === value ? Check : undefined}
      title={t(`items.${word}`)}
      label={t(`items.${word}To`, { title })}
      onPress={() => onAnswer(value)}
      style={styles.choice}
      {...toggleState(answer === value)}
    />
  );
  return (
    <View style={[styles.choices, style]}>
      {choice(false, 'no')}
      {choice(true, 'yes')}
    </View>
  );
}

/** A track as the source names it, beside or above the library's. */
export function ItemRow({ item, verdict, hasColumns, answer, onAnswer }) {
  const styles = useStyles();
  const { t } = useTranslation('imports');
  const { track } = item;
  const title = itemTitle(t, item);
  const cover = track && (
    <Cover artworkUrl={track.artworkUrl} name={track.title} size={40} />
  );
  const showsBoth = Boolean(track) && (hasColumns || verdict === 'unsure');
  const row = { lines: 2, style: hasColumns && styles.column };
  return (
    <View style={[styles.item, hasColumns && styles.columns]}>
      <Row
        {...row}
        leading={!showsBoth && cover}
        title={title}
        caption={historyFacts(t, item, verdict)}
      />
      {showsBoth && (
        <>
          {hasColumns && (
            <Icon glyph={ArrowRight} size={ARROW_SIZE} tone="tertiary" />
          )}
          <Row
            {...row}
            leading={cover}
            title={track.title}
            caption={trackFacts(t, item)}
          />
        </>
      )}
      {verdict === 'unsure' && (
        <Answer
          title={title}
          answer={answer}
          onAnswer={onAnswer}
          style={hasColumns ? styles.answerColumn : styles.answerBelow}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  headings: { paddingBottom: 8 },
  item: { borderTopWidth: 1, borderColor: colors.hairline },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { flex: 1 },
  arrow: { width: ARROW_SIZE },
  answerColumn: { width: 148 },
  answerBelow: { marginTop: 2, marginBottom: 12 },
  atEnd: { textAlign: 'right' },
  choices: { flexDirection: 'row', gap: 6 },
  choice: { flex: 1, paddingHorizontal: 0, gap: 4 },
}));
