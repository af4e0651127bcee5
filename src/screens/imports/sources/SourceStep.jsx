import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Database from 'lucide-react-native/icons/database';
import FileUp from 'lucide-react-native/icons/file-up';
import ListMusic from 'lucide-react-native/icons/list-music';
import Server from 'lucide-react-native/icons/server';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '../../../components/ui/Card.jsx';
import { Icon } from '../../../components/ui/Icon.jsx';
import { Row } from '../../../components/ui/Row.jsx';
import { themedStyles } from '../../../theme/theme.js';
import { Step } from '../Step.jsx';
import { FileSource } from './FileSource.jsx';
import { ServerSource } from './ServerSource.jsx';
import { TagSource } from './TagSource.jsx';

const SOURCES = [
  { name: 'export', icon: FileUp, Body: FileSource },
  { name: 'server', icon: Server, Body: ServerSource },
  { name: 'navidrome', icon: Database, Body: FileSource, isForOwners: true },
  { name: 'tags', icon: Tags, Body: TagSource },
  { name: 'playlists', icon: ListMusic, Body: FileSource },
];

export function SourceStep({ source, upload, isOwner, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation('imports');
  const offered = SOURCES.filter(({ isForOwners }) => isOwner || !isForOwners);
  return (
    <Step number={1} title={t('steps.source')}>
      {offered.map(({ name, icon, Body }) => {
        const isChosen = name === source.name;
        const title = t(`sources.${name}.title`);
        return (
          <RowCard key={name} style={[styles.card, isChosen && styles.chosen]}>
            <Row
              aria-expanded={isChosen}
              icon={icon}
              label={title}
              title={title}
              caption={t(`sources.${name}.caption`)}
              trailing={
                <Icon
                  glyph={isChosen ? CircleCheck : Circle}
                  tone={isChosen ? 'accent' : 'tertiary'}
                />
              }
              onPress={() => onChoose({ name })}
            />
            {isChosen && (
              <View style={styles.body}>
                <Body
                  source={source}
                  onChoose={onChoose}
                  upload={upload}
                  isOwner={isOwner}
                />
              </View>
            )}
          </RowCard>
        );
      })}
    </Step>
  );
}

const useStyles = themedStyles(colors => ({
  card: { borderWidth: 1, borderColor: 'transparent' },
  chosen: { borderColor: colors.accent },
  body: { paddingTop: 6, paddingBottom: 10, gap: 12 },
}));
