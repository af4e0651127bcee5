import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INDEX_LABELS } from '../../../protocol/browsing.js';
import { Button } from '../../components/ui/Button.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';

const SPOKEN_AS = { '#': 'numbersAndSymbols', '…': 'otherScripts' };

/** The A to Z of a list. `onChoose` gets the position where the chosen initial begins. */
export function InitialsSheet({ initials, onChoose, close }) {
  const { t } = useTranslation('library');
  return (
    <>
      <SheetTitle title={t('jumpTo')} />
      <View style={styles.grid}>
        {INDEX_LABELS.map(label => {
          const initial = initials.find(each => each.label === label);
          return (
            <View key={label} style={styles.cell}>
              <Button
                compact
                kind={initial ? 'quiet' : 'link'}
                title={label}
                label={label in SPOKEN_AS ? t(SPOKEN_AS[label]) : label}
                disabled={!initial}
                onPress={() => {
                  close();
                  onChoose(initial.offset);
                }}
                style={styles.initial}
              />
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  cell: { width: '14.28%', minWidth: 48, padding: 2 },
  initial: { minHeight: 48, paddingHorizontal: 0 },
});
