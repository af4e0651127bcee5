import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChosenChips } from '../../components/filters/ChosenChips.jsx';
import { EmptyLibrary } from '../../components/library/EmptyLibrary.jsx';
import { Tool } from '../../components/library/ListToolbar.jsx';
import {
  useLibrarySource,
  useOnlyDownloads,
} from '../../components/library/useLibrary.js';
import { useTally } from '../../components/library/paged/usePagedList.js';
import { Button } from '../../components/ui/Button.jsx';
import { Chip, ChipRow, WrappedChips } from '../../components/ui/Chip.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { roughLength } from '../../i18n/durations.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { SectionHead, useShuffleButton } from './LibraryHead.jsx';
import { shortcutsOver } from './Shortcuts.jsx';
import { useFiltering } from './useFiltering.js';

// A new filter mounts the list anew, and a browser's focus comes back by this name.
const FILTER_CONTROL = { focusName: 'filter' };

function Head({ filtering: { list, filter, isOn, play, startWave } }) {
  const { t } = useTranslation('library');
  const whole = useTally(list, {});
  const { total: count, durationMs } = useTally(list, filter) ?? {};
  const amount =
    isOn && whole
      ? t('filters:partOf', { count, total: whole.total })
      : t(`count.${list}`, { count });
  return (
    <SectionHead
      title={t(`tabs.${list}`)}
      facts={
        count > 0 && joinFacts(amount, durationMs && roughLength(t, durationMs))
      }
    >
      {isOn && (
        <Button
          compact
          kind="quiet"
          icon={AudioWaveform}
          title={t('wave:from.these')}
          disabled={count === 0}
          onPress={startWave}
        />
      )}
      <Button
        compact
        kind="quiet"
        title={t('shuffle')}
        {...useShuffleButton(list)}
        disabled={count === 0}
      />
      <Button
        compact
        iconFilled
        icon={Play}
        title={t('playAll')}
        disabled={count === 0}
        onPress={play}
      />
    </SectionHead>
  );
}

function Save({ as: Control, filtering: { isOn, isSaving, save }, title }) {
  const { t } = useTranslation('filters');
  return (
    !useOnlyDownloads() &&
    isOn && (
      <Control
        icon={Sparkles}
        title={title}
        label={t('save')}
        disabled={isSaving}
        onPress={save}
      />
    )
  );
}

/** Beside a sidebar the chips share one line with the list's tools. */
function ChipsInLine({ filtering: { chips, isOn, change, choose, clear } }) {
  const { t } = useTranslation('filters');
  return (
    <WrappedChips style={styles.inLine}>
      <ChosenChips chips={chips} onChange={change} />
      <Chip
        icon={ListFilter}
        title={t('add')}
        dataSet={FILTER_CONTROL}
        onPress={choose}
      />
      {isOn && <Tool title={t('clear')} onPress={clear} />}
    </WrappedChips>
  );
}

function ChipsAbove({ filtering }) {
  return (
    <View style={{ paddingHorizontal: useLayout().gutter }}>
      <ChipRow>
        <ChosenChips chips={filtering.chips} onChange={filtering.change} />
      </ChipRow>
    </View>
  );
}

/** The tab of a `list` that takes filters, drawn by `List`. */
export function FilteredTab({ list, List, sorting, trackOrder }) {
  const { t } = useTranslation('filters');
  const { fullRail } = useLayout();
  const filtering = useFiltering(list, trackOrder);
  const { chips, filter, isOn, context, choose, clear } = filtering;
  const canFilter = useLibrarySource().canFilter(filter);
  const notice = (icon, title, caption) => (
    <Notice icon={icon} title={t(title)} caption={t(caption)}>
      <Button compact kind="quiet" title={t('clearAll')} onPress={clear} />
    </Notice>
  );
  const whenEmpty = isOn
    ? {
        empty: notice(ListFilter, `none.${list}`, 'noneHint'),
        emptyOffline: notice(CloudOff, 'noneDownloaded', 'noneHint'),
      }
    : { empty: <EmptyLibrary /> };
  const usesOver = total =>
    !fullRail && (
      <WrappedChips>
        {total !== 0 && (
          <Chip
            icon={AudioWaveform}
            title={t('wave:from.these')}
            onPress={filtering.startWave}
          />
        )}
        <Save as={Chip} filtering={filtering} title={t('common:save')} />
      </WrappedChips>
    );
  const toolbar = fullRail
    ? {
        leading: <ChipsInLine filtering={filtering} />,
        tools: <Save as={Tool} filtering={filtering} title={t('save')} />,
        style: styles.toolbar,
      }
    : {
        tools: (
          <Tool
            icon={ListFilter}
            title={isOn ? t('on', { count: chips.length }) : t('title')}
            label={isOn ? undefined : t('add')}
            dataSet={FILTER_CONTROL}
            onPress={choose}
          />
        ),
      };
  return (
    <>
      {fullRail && <Head filtering={filtering} />}
      {isOn && !(fullRail && canFilter) && <ChipsAbove filtering={filtering} />}
      {canFilter ? (
        <List
          filter={filter}
          sorting={sorting}
          context={context}
          header={isOn ? usesOver : shortcutsOver}
          toolbar={toolbar}
          {...whenEmpty}
        />
      ) : (
        notice(CloudOff, 'needsServer', 'needsServerHint')
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inLine: { flexGrow: 1, flexShrink: 1 },
  toolbar: { marginBottom: 10 },
});
