import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Disc } from '../../../components/party/Avatar.jsx';
import { usePartyName } from '../../../components/party/useParty.js';
import { NameHeading } from '../../../components/ui/NameHeading.jsx';
import { TappableOver } from '../../../components/ui/TappableOver.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { useListener } from '../../../hooks/useServices.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { RADIUS, TOUCH_SIZE } from '../../../theme/metrics.js';
import { themedStyles, useTheme } from '../../../theme/theme.js';

const DISCS = 4;
const DISC_SIZE = 36;
const OVERLAP = 10;

function Faces({ people, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('party');
  const shown = people.slice(0, people.length > DISCS ? DISCS - 1 : DISCS);
  const count = people.length - shown.length;
  return (
    <TappableOver
      label={t('peopleCount', { count: people.length })}
      onPress={onPress}
      style={styles.faces}
    >
      {shown.map(person => (
        <Avatar
          key={person.id}
          person={person}
          size={DISC_SIZE}
          style={styles.face}
        />
      ))}
      {count > 0 && (
        <Disc size={DISC_SIZE} colour={colors.tinted} style={styles.face}>
          {t('morePeople', { count })}
        </Disc>
      )}
    </TappableOver>
  );
}

export function RoomHeading({ party: { joinCode, people }, onPeople }) {
  const styles = useStyles();
  const { t } = useTranslation('party');
  const name = useListener().user.username;
  return (
    <View style={styles.heading}>
      <Text variant="label" tone="secondary" lines={1}>
        {joinFacts(
          t('link.title'),
          joinCode ? t('codeIs', { code: joinCode }) : t('youAre', { name }),
        )}
      </Text>
      <View style={styles.line}>
        <View style={styles.name}>
          <NameHeading>{usePartyName()}</NameHeading>
        </View>
        <Faces people={people} onPress={onPeople} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  heading: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  // As wide for one person as for many, so that an arrival never wraps the title and moves the rows.
  faces: {
    width: DISCS * (DISC_SIZE - OVERLAP) + OVERLAP,
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.pill,
  },
  face: {
    marginLeft: -OVERLAP,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
