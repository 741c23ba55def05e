import { matcherFor } from '@companion/rules/common/fold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { membersQuery } from '../../stores/chat/queries';
import { PersonRow } from '../directory/PersonRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { AddMembersSheet } from './AddMembersSheet';
import { MemberSheet } from './MemberSheet';

const SEARCHABLE_FROM = 15;

/** The members tab's `{ query, items, hint, renderItem, tools }`, for the info screen's one list. */
export function useMembersTab(group, { enabled }) {
  const { t } = useTranslation();
  const me = useMe();
  const query = useQuery(membersQuery, { id: group.id }, { enabled });
  const [text, setText] = useState('');
  const [isAdding, setAdding] = useState(false);
  const [chosen, setChosen] = useState(null);
  const isOwner = ({ id }) => id === group.ownerId;
  const matches = matcherFor(text);

  const renderItem = (member) => (
    <PersonRow
      person={member}
      trailing={isOwner(member) ? <Pill tone="info" label={t('chat.info.owner')} /> : null}
      onPress={member.id === me.id ? undefined : () => setChosen(member)}
    />
  );
  const tools = (
    <>
      {group.memberIds.length >= SEARCHABLE_FROM || text ? (
        <SearchField label={t('chat.info.findMember')} value={text} onChange={setText} />
      ) : null}
      {isOwner(me) ? (
        <Row
          icon="account-plus-outline"
          tone="link"
          title={t('chat.info.add')}
          onPress={() => setAdding(true)}
          style={styles.add}
        />
      ) : null}
      {isAdding ? <AddMembersSheet group={group} onClose={() => setAdding(false)} /> : null}
      {chosen ? (
        <MemberSheet group={group} member={chosen} onClose={() => setChosen(null)} />
      ) : null}
    </>
  );
  const items = query.data?.items
    .filter(({ name }) => matches(name))
    .sort((a, b) => isOwner(b) - isOwner(a));
  return {
    query,
    items,
    renderItem,
    tools,
    hint: { message: t('states.noMatches', { query: text }) },
  };
}

const styles = StyleSheet.create({ add: { gap: 22, paddingLeft: 26, minHeight: 56 } });
