import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubjectTitle } from '../components/library/SubjectTitle.jsx';
import { useActions } from '../components/library/useActions.js';
import { StarPicker } from '../components/listening/Stars.jsx';
import { InPopover } from '../components/ui/InPopover.js';
import { Row } from '../components/ui/Row.jsx';
import { useLayout } from '../hooks/useLayout.js';
import { themedStyles } from '../theme/theme.js';

const STARS_IN_MENU = { inMenu: true, starSize: 16, buttonSize: 24 };

/** What can be done with a subject. `onAct` hears that something was chosen. */
export function ActionSheet({ extraActions, onAct, close, ...subject }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMenu = useContext(InPopover);
  const { cramped } = useLayout();

  const closing = act => given => {
    close();
    act(given);
  };
  const renderAction = ({ key, onPress, stars, onRate, ...row }) =>
    onRate ? (
      <Row
        key={key}
        {...row}
        // Five stars leave a cramped phone room for the icon or the word.
        icon={cramped ? undefined : row.icon}
        aria-hidden={isMenu}
        action={
          <StarPicker
            label={row.title}
            chosen={stars}
            starSize={20}
            onChoose={closing(onRate)}
            style={styles.stars}
            {...(isMenu && STARS_IN_MENU)}
          />
        }
      />
    ) : (
      <Row
        key={key}
        {...row}
        {...(isMenu && { role: 'menuitem' })}
        onPress={closing(onPress)}
      />
    );

  return (
    <>
      <SubjectTitle subject={subject} />
      <View {...(isMenu && { role: 'menu', 'aria-label': t('options') })}>
        {useActions(subject, extraActions, onAct).map((group, index) => (
          <View key={group[0].key} style={isMenu && index > 0 && styles.ruled}>
            {group.map(renderAction)}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  stars: { alignSelf: 'center' },
  ruled: {
    marginTop: 5,
    paddingTop: 5,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
