import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLibrarySummary } from '../../components/library/useLibrary.js';
import {
  FloatingHeader,
  HeaderButton,
} from '../../components/nav/FloatingHeader.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { TabStrip } from '../../components/ui/TabStrip.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { useLayout, usePagePadding } from '../../hooks/useLayout.js';
import { BAR, GUTTER, TOUCH_SIZE } from '../../theme/metrics.js';
import { useFiltering } from './useFiltering.js';

/** The props of a button that shuffles whatever the filters of a tab leave. */
export function useShuffleButton(tab) {
  const { t } = useTranslation('library');
  const { isOn, shuffle } = useFiltering(tab);
  return {
    icon: Shuffle,
    label: t(isOn ? 'shuffleThese' : 'shuffleAll'),
    disabled: useLibrarySummary().data?.tracks === 0,
    onPress: shuffle,
  };
}

function TitleLine({ title, facts, children }) {
  const { paddingTop, paddingHorizontal } = usePagePadding({ tab: true });
  return (
    <View style={[styles.line, { paddingTop, paddingHorizontal }]}>
      <View style={styles.words}>
        <Heading>{title}</Heading>
        <Text role="status" tone="secondary" lines={1} style={styles.facts}>
          {facts}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Names a section of the Library, and holds its buttons, where the sidebar has taken the place of the tabs. */
export const SectionHead = head =>
  useLayout().fullRail && <TitleLine {...head} />;

/** The Library's title and its tabs, where there is no sidebar. */
export function LibraryHead({ tabs, tab }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { wide, gutter } = useLayout();
  const { paddingTop } = usePagePadding({ tab: true });
  const shuffle = useShuffleButton(tab);
  return (
    <>
      {wide ? (
        <TitleLine title={t('title')}>
          <Button compact title={shuffle.label} {...shuffle} />
        </TitleLine>
      ) : (
        <FloatingHeader title={t('title')}>
          <HeaderButton {...shuffle} />
          <HeaderButton
            icon={Search}
            label={t('common:search')}
            onPress={() => navigation.navigate('Search')}
          />
        </FloatingHeader>
      )}
      <TabStrip
        label={t('title')}
        tabs={tabs.map(value => ({ value, title: t(`tabs.${value}`) }))}
        value={tab}
        onChange={value =>
          value !== tab && navigation.replaceParams({ tab: value })
        }
        style={[
          styles.tabs,
          wide
            ? { marginHorizontal: gutter }
            : { marginTop: paddingTop - (GUTTER - BAR.inset) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  words: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 14,
  },
  facts: { flexShrink: 1 },
  tabs: { marginHorizontal: BAR.inset, marginBottom: 4 },
});
