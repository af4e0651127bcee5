import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { Cover } from '../ui/Cover.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Blank } from '../ui/Loading.jsx';
import { Row } from '../ui/Row.jsx';
import { describeSubject } from './facts.js';
import { usePageLink } from './libraryActions.js';

const COVER_SIZE = 48;

/** Opens the actions for a subject. `extraActions` are those of one place, such as a playlist. */
export function ActionsButton({ subject, extraActions, style }) {
  const { t } = useTranslation('library');
  const { sheets } = useServices();
  return (
    <IconButton
      icon={Ellipsis}
      iconSize={20}
      tone="secondary"
      label={t('actionsFor', { title: describeSubject(t, subject).title })}
      onPress={() => sheets.open('actions', { ...subject, extraActions })}
      style={style}
    />
  );
}

/** A track, album or artist in a list, with `lead` before its caption. Its actions open by their button or by a long press. */
export function SubjectRow({ subject, lead, extraActions, ...row }) {
  const { t } = useTranslation();
  const { sheets } = useServices();
  const { title, caption, cover } = describeSubject(t, subject);
  return (
    <Row
      lines={1}
      title={title}
      caption={lead ? joinFacts(lead, caption) : caption}
      leading={<Cover {...cover} size={COVER_SIZE} />}
      action={
        <ActionsButton
          subject={subject}
          extraActions={extraActions}
          style={styles.atEdge}
        />
      }
      onLongPress={() => sheets.open('actions', { ...subject, extraActions })}
      {...row}
    />
  );
}

/** A row for an `album` or an `artist`, which leads to its page. */
export const PageRow = memo(function PageRow({ album, artist, lead, onOpen }) {
  const subject = album ? { album } : { artist };
  const link = usePageLink(subject);
  function open(event) {
    onOpen?.();
    link.onPress(event);
  }
  return <SubjectRow subject={subject} lead={lead} {...link} onPress={open} />;
});

/** As high as a SubjectRow at any text size, so that a list keeps its place when rows arrive. */
export function BlankRow() {
  return (
    <Row
      aria-hidden
      title={<Blank width={170} height={11} />}
      caption={<Blank width={110} height={9} />}
      leading={<Blank width={COVER_SIZE} height={COVER_SIZE} />}
    />
  );
}

const styles = StyleSheet.create({ atEdge: { marginRight: -12 } });
