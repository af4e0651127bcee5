import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../ui/Cover.jsx';
import { InPopover } from '../ui/InPopover.js';
import { SheetTitle } from '../ui/SheetTitle.jsx';
import { describeSubject } from './facts.js';

/** The top of a sheet about a subject. */
export function SubjectTitle({ subject, ...words }) {
  const { t } = useTranslation();
  const { title, caption, cover } = describeSubject(t, subject);
  if (useContext(InPopover)) {
    return <SheetTitle title={title} />;
  }
  return (
    <View style={styles.subject}>
      {cover && <Cover {...cover} size={56} />}
      <View style={styles.words}>
        <SheetTitle title={title} caption={caption} lines={3} {...words} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
});
