import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { membersQuery } from '../../stores/chat/queries';
import { Avatar } from '../ui/Avatar';
import { Chips } from '../ui/Chips';
import { Hint } from '../ui/Hint';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const ALL = 'all';

export function ReactorsSheet({ message: { conversationId, reactions }, actions }) {
  const { t } = useTranslation();
  const myId = useMe().id;
  const members = useQuery(membersQuery, { id: conversationId });
  const [chosen, setChosen] = useState(ALL);
  const filter = reactions[chosen] ? chosen : ALL;
  const groups = Object.entries(reactions);
  const given = groups.flatMap(([emoji, ids]) => ids.map((id) => ({ emoji, id })));

  function renderReaction({ emoji, id }, people) {
    const formerMember = { id, name: t('conversation.reactors.formerMember') };
    const person = people.find((member) => member.id === id) ?? formerMember;
    return (
      <Row
        key={`${emoji}${id}`}
        leading={<Avatar of={person} size={40} />}
        title={id === myId ? t('conversation.you') : person.name}
        trailing={<Text variant="figure">{emoji}</Text>}
      />
    );
  }

  return (
    <Sheet flush title={t('conversation.reactors.title')} onClose={actions.dismiss}>
      {groups.length > 1 ? (
        <Chips
          scroll
          label={t('conversation.reactors.title')}
          options={[
            { value: ALL, label: t('conversation.reactors.all', { count: given.length }) },
            ...groups.map(([emoji, ids]) => ({ value: emoji, label: `${emoji} ${ids.length}` })),
          ]}
          value={filter}
          onChange={setChosen}
          style={styles.filters}
        />
      ) : null}
      {groups.length === 0 ? <Hint message={t('conversation.reactors.none')} /> : null}
      <Loaded query={members}>
        {({ items }) =>
          given
            .filter(({ emoji }) => filter === ALL || emoji === filter)
            .map((reaction) => renderReaction(reaction, items))
        }
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: 16 } });
