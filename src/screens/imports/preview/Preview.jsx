import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text.jsx';
import { FailureNote } from '../../../components/ui/TextField.jsx';
import { useSize } from '../../../hooks/useSize.js';
import { Brought, Decision } from './Decision.jsx';
import { ItemList } from './ItemList.jsx';
import { Kinds } from './Kinds.jsx';
import { useChoices } from './useChoices.js';
import { VerdictTabs } from './VerdictTabs.jsx';

const COLUMNS_FROM = 560;

/** What an import would bring, or has brought. */
export function Preview({ found, onCancel, onDone }) {
  const { t } = useTranslation('imports');
  const isReady = found.state === 'ready';
  const [choices, onChoices] = useChoices(found.id);
  const [verdict, setVerdict] = useState(
    [isReady && 'unsure', 'matched', 'missing'].find(one => found[one] > 0) ??
      'matched',
  );
  const [{ width }, onLayout] = useSize();
  const hasColumns = width >= COLUMNS_FROM;
  const shown = { found, verdict, hasColumns };
  return (
    <View onLayout={onLayout} style={styles.preview}>
      {!isReady && <Brought found={found} onDone={onDone} />}
      <VerdictTabs {...shown} onChange={setVerdict} />
      <ItemList
        {...shown}
        choices={isReady ? choices : null}
        onChoices={onChoices}
      />
      {found.notes.length > 0 && (
        <View style={styles.notes}>
          {found.notes.map(({ code, ...values }, place) => (
            <Text key={place} variant="caption" tone="secondary">
              {t(`notes.${code}`, values)}
            </Text>
          ))}
        </View>
      )}
      {isReady && (
        <Kinds found={found} choices={choices} onChoices={onChoices} />
      )}
      <FailureNote
        error={found.problem && { code: found.problem, values: found.values }}
      />
      {isReady && (
        <Decision found={found} choices={choices} onCancel={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: 16 }, notes: { gap: 6 } });
