import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button.jsx';
import { Card } from '../../../components/ui/Card.jsx';
import { RowButton } from '../../../components/ui/Row.jsx';
import { Select } from '../../../components/ui/Select.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { newGroup } from '../../../playlists/smart/draft.js';
import { newCondition } from '../../../playlists/smart/draftConditions.js';
import { RADIUS } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';
import { RuleRow, TrackCount } from './RuleRow.jsx';

/** A group's sentence, which ends in `children` and has any `action` beside it, then its members and the buttons that add one. */
function Group({
  group,
  counts = {},
  isRoot,
  onChange,
  form,
  action,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  const { match, members } = group;
  const setMembers = changed => onChange({ ...group, members: changed });
  const add = member => setMembers([...members, member]);
  return (
    <>
      <View style={styles.head}>
        <View style={styles.line}>
          <Text variant="row">{t('match')}</Text>
          <Select
            pill
            label={t('match')}
            options={['all', 'any'].map(value => ({ value, title: t(value) }))}
            value={match}
            onChange={chosen => onChange({ ...group, match: chosen })}
          />
          <Text variant="row">{t('ofThese')}</Text>
          {children}
        </View>
        {action}
      </View>
      {members.map(member => {
        const Member = member.members ? InnerGroup : RuleRow;
        return (
          <Member
            key={member.key}
            node={member}
            count={counts[member.key]}
            form={form}
            onChange={changed =>
              setMembers(members.map(one => (one === member ? changed : one)))
            }
            onRemove={() => setMembers(members.filter(one => one !== member))}
          />
        );
      })}
      <View style={styles.buttons}>
        <Button
          compact
          kind={isRoot ? 'quiet' : 'link'}
          icon={Plus}
          title={t('addRule')}
          onPress={() => add(newCondition('genre'))}
        />
        {isRoot && (
          <Button
            compact
            kind="link"
            icon={ListTree}
            title={t('addGroup')}
            onPress={() => add(newGroup(match === 'all' ? 'any' : 'all'))}
          />
        )}
      </View>
    </>
  );
}

function InnerGroup({ node, count, onRemove, ...group }) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  return (
    <View role="group" aria-label={t('group')} style={styles.inner}>
      <Group
        group={node}
        {...group}
        action={
          <>
            {count !== undefined && <TrackCount count={count} />}
            <RowButton icon={X} label={t('removeGroup')} onPress={onRemove} />
          </>
        }
      />
    </View>
  );
}

/** All the rules. `counts` holds, by its key, how many tracks there are once each member has had its say. */
export function RuleCard(root) {
  const { t } = useTranslation('rules');
  return (
    <Card>
      <Group isRoot {...root}>
        <Text variant="label" tone="secondary" style={useStyles().overCounts}>
          {t(`counts.${root.group.match}`)}
        </Text>
      </Group>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  overCounts: { marginLeft: 'auto' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  inner: {
    marginHorizontal: -8,
    padding: 8,
    paddingTop: 12,
    paddingBottom: 4,
    paddingLeft: 18,
    gap: 12,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
}));
