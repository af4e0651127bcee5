import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { managesAccount } from '../../../account/managesAccount.js';
import { Avatar } from '../../../components/party/Avatar.jsx';
import { usePartyQuery } from '../../../components/party/useParty.js';
import { Button } from '../../../components/ui/Button.jsx';
import { RowGroup } from '../../../components/ui/Card.jsx';
import { Page } from '../../../components/ui/Page.jsx';
import { QueryResult } from '../../../components/ui/QueryResult.jsx';
import { Row, RowButton } from '../../../components/ui/Row.jsx';
import {
  admitPerson,
  removePerson,
} from '../../../devices/party/visitorApi.js';
import { useListener } from '../../../hooks/useServices.js';
import { useStore } from '../../../hooks/useStore.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { QuitButton } from '../QuitButton.jsx';
import { VisitorSettings } from './VisitorSettings.jsx';

const PersonRow = ({ person, ...row }) => (
  <Row
    lines={1}
    leading={<Avatar person={person} size={38} />}
    title={person.username}
    {...row}
  />
);

function RemoveButton({ person }) {
  const { t } = useTranslation('party', { keyPrefix: 'people.remove' });
  const { party, sheets } = useListener();
  const name = person.username;
  const ask = () =>
    sheets.open('question', {
      question: t('question', { name }),
      detail: t('detail'),
      verb: t('verb'),
      onConfirm: () => party.call(removePerson, person),
    });
  return <RowButton icon={X} label={t('label', { name })} onPress={ask} />;
}

function WaitingToJoin({ people }) {
  const { t } = useTranslation('party', { keyPrefix: 'people' });
  const { party, toasts } = useListener();
  const admit = person =>
    party.call(admitPerson, person).catch(toasts.showFailure);
  return (
    <RowGroup label={t('waitingToJoin')}>
      {people.map(person => (
        <PersonRow
          key={person.id}
          person={person}
          action={
            <>
              <Button
                compact
                title={t('admit')}
                label={t('admitName', { name: person.username })}
                onPress={() => admit(person)}
              />
              <RemoveButton person={person} />
            </>
          }
        />
      ))}
    </RowGroup>
  );
}

function Everyone({ party }) {
  const { t } = useTranslation('party');
  const { user, session } = useListener();
  const { host, people, queue, visitors } = party;
  const isInCharge = useStore(session, managesAccount) && user.id === host.id;

  function describe({ id, isVisitor }) {
    const count = queue.filter(({ addedBy }) => addedBy.id === id).length;
    return joinFacts(
      id === user.id && t('people.you'),
      id === host.id && t('people.host'),
      isVisitor && t('people.visitor'),
      count > 0 && t('waitingCount', { count }),
    );
  }

  return (
    <>
      {isInCharge && <VisitorSettings party={party} />}
      {isInCharge && visitors?.waiting.length > 0 && (
        <WaitingToJoin people={visitors.waiting} />
      )}
      <RowGroup label={t('peopleCount', { count: people.length })}>
        {people.map(person => (
          <PersonRow
            key={person.id}
            person={person}
            caption={describe(person)}
            action={
              isInCharge &&
              person.id !== host.id && <RemoveButton person={person} />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

/** Who is at the party. On a device of their own, the host also decides who may be. */
export function PartyPeople() {
  const { t } = useTranslation('party');
  return (
    <Page narrow title={t('people.title')} actions={<QuitButton />}>
      <QueryResult query={usePartyQuery()}>
        {party => party && <Everyone party={party} />}
      </QueryResult>
    </Page>
  );
}
