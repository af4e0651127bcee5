import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/ui/Notice.jsx';
import { Row, RowButton } from '../../components/ui/Row.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { usePagePadding } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** Searches that led somewhere, kept on this device. Before there are any, a hint. */
export function RecentSearches({ onChoose }) {
  const { t } = useTranslation('library');
  const { recentSearches } = useListener().library;
  const texts = useStore(recentSearches);
  const forget = text =>
    recentSearches.set(texts.filter(other => other !== text));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePagePadding()}
    >
      {texts.length === 0 ? (
        <Notice
          icon={Search}
          title={t('search.start')}
          caption={t('search.startHint')}
        />
      ) : (
        <GroupHeading style={styles.title}>{t('search.recent')}</GroupHeading>
      )}
      {texts.map(text => (
        <Row
          key={text}
          lines={1}
          icon={Clock}
          title={text}
          onPress={() => onChoose(text)}
          action={
            <RowButton
              icon={X}
              label={t('search.forget', { text })}
              onPress={() => forget(text)}
            />
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 18, paddingBottom: 6 },
});
