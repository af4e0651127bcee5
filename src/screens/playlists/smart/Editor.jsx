import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { playlistNameProblem } from '../../../../protocol/playlists.js';
import { usesMarks } from '../../../../protocol/rules/fields.js';
import { Button } from '../../../components/ui/Button.jsx';
import { RowCard } from '../../../components/ui/Card.jsx';
import { PageFrame } from '../../../components/ui/Page.jsx';
import { QueryResult } from '../../../components/ui/QueryResult.jsx';
import { SwitchRow } from '../../../components/ui/SwitchRow.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { usePagePadding } from '../../../hooks/useLayout.js';
import { useListener } from '../../../hooks/useServices.js';
import { useSize } from '../../../hooks/useSize.js';
import { fileSize } from '../../../i18n/fileSize.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { canSave, draftOf, rulesOf } from '../../../playlists/smart/draft.js';
import { SECTION_GAP } from '../../../theme/metrics.js';
import { DeletePlaylistButton } from '../DeletePlaylistButton.jsx';
import { EditorHeader } from './EditorHeader.jsx';
import { LiveResults } from './LiveResults.jsx';
import { OrderAndLimit } from './OrderAndLimit.jsx';
import { RuleCard } from './RuleGroup.jsx';
import { usePreview } from './usePreview.js';
import { useSaving } from './useSaving.js';

/** The widths of the page from which a rule fits on one line, and the results beside the rules. */
const FROM_WIDTH = { oneLine: 680, sideBySide: 860, both: 1100 };

function Keeping({ fields: { rules, keep, shared }, sizeBytes, onChange }) {
  const { t } = useTranslation('rules');
  const { user } = useListener();
  return (
    <>
      <SwitchRow
        title={t('keep')}
        caption={joinFacts(
          t('keepHint'),
          sizeBytes > 0 && t('keepSize', { size: fileSize(t, sizeBytes) }),
        )}
        value={keep}
        onChange={chosen => onChange({ keep: chosen })}
      />
      {user.role !== 'guest' && (
        <SwitchRow
          title={t('playlists:shared')}
          caption={t(
            usesMarks(rules) ? 'sharedMarksHint' : 'playlists:sharedHint',
          )}
          value={shared}
          onChange={chosen => onChange({ shared: chosen })}
        />
      )}
    </>
  );
}

/** Edits a `playlist`, or without one makes a new one. `start` holds the name, rules and sharing to begin with. */
export function Editor({ playlist, start = playlist }) {
  const { t } = useTranslation('rules');
  const { downloads } = useListener();
  const { paddingHorizontal, paddingBottom } = usePagePadding();
  const [{ width }, onLayout] = useSize();
  const scroller = useRef(null);
  const [showsProblems, setShowsProblems] = useState(false);
  const [draft, setDraft] = useState(() => ({
    ...draftOf(start.rules),
    name: start.name ?? '',
    shared: Boolean(start.shared),
    keep: Boolean(playlist && downloads.collectionOf({ playlist })),
  }));
  const change = changed => setDraft(old => ({ ...old, ...changed }));
  const { name, shared, keep } = draft;
  const fields = { name, shared, keep, rules: rulesOf(draft) };
  const { query, isCurrent, counts } = usePreview(draft);
  const { save, isSaving, allowLeaving } = useSaving(playlist, fields);
  const sideBySide = width >= FROM_WIDTH.sideBySide;
  const isRoomy = width >= FROM_WIDTH[sideBySide ? 'both' : 'oneLine'];

  function saveIfFinished() {
    const isFinished = canSave(draft) && !playlistNameProblem(name);
    setShowsProblems(!isFinished);
    return isFinished ? save() : scroller.current.scrollTo({ y: 0 });
  }

  const header = (
    <EditorHeader
      name={name}
      artworkUrls={query.data?.artworkUrls}
      showsProblems={showsProblems}
      onName={typed => change({ name: typed })}
    />
  );
  const results = (
    <View
      style={[
        !sideBySide && styles.beneath,
        query.data && !isCurrent && styles.outdated,
      ]}
    >
      <QueryResult query={query}>
        {preview => (
          <LiveResults preview={preview} columnCount={isRoomy ? 2 : 1} />
        )}
      </QueryResult>
    </View>
  );
  const actions = (
    <>
      {!sideBySide && query.data && (
        <Text variant="caption" tone="secondary" lines={1} style={styles.count}>
          {t('library:count.tracks', { count: query.data.trackCount })}
        </Text>
      )}
      {playlist && (
        <DeletePlaylistButton playlist={playlist} onDeleted={allowLeaving} />
      )}
      <Button
        compact
        title={t('save')}
        busy={isSaving}
        onPress={saveIfFinished}
        style={styles.save}
      />
    </>
  );
  const scrolling = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingHorizontal, paddingBottom },
  };
  return (
    <PageFrame actions={actions}>
      {sideBySide && <View style={{ paddingHorizontal }}>{header}</View>}
      <View
        onLayout={onLayout}
        style={[styles.columns, width === 0 && styles.unmeasured]}
      >
        <ScrollView ref={scroller} style={styles.rules} {...scrolling}>
          {!sideBySide && header}
          <RuleCard
            group={draft.root}
            counts={counts}
            form={{ isRoomy, showsProblems, playlistId: playlist?.id }}
            onChange={root => change({ root })}
          />
          <RowCard style={styles.options}>
            <OrderAndLimit
              draft={draft}
              showsProblems={showsProblems}
              onChange={change}
            />
            <Keeping
              fields={fields}
              sizeBytes={query.data?.sizeBytes}
              onChange={change}
            />
          </RowCard>
          {!sideBySide && results}
        </ScrollView>
        {sideBySide && (
          <ScrollView style={styles.results} {...scrolling}>
            {results}
          </ScrollView>
        )}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  unmeasured: { opacity: 0 },
  rules: { flexGrow: 3, flexBasis: 0 },
  results: { flexGrow: 2, flexBasis: 0, marginLeft: -24 },
  options: { marginTop: 12 },
  beneath: { marginTop: SECTION_GAP },
  outdated: { opacity: 0.6 },
  count: { flex: 1 },
  save: { marginLeft: 8, marginRight: 14 },
});
