import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { addMembers } from '../../stores/chat/conversationActions';
import { PeoplePicker } from '../directory/PeoplePicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function AddMembersSheet({ group, onClose }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState([]);
  const add = useAction((memberIds, options) =>
    addMembers(group.id, memberIds, options).then(onClose),
  );

  const footer = (
    <>
      <Text variant="caption" tone="quiet">
        {t('chat.info.addNote')}
      </Text>
      <Button
        label={t('chat.info.addChosen', { count: chosen.length })}
        disabled={chosen.length === 0}
        busy={add.isBusy}
        onPress={() => add.run(chosen.map(({ id }) => id))}
      />
    </>
  );
  return (
    <Sheet tall title={t('chat.info.add')} onClose={onClose} footer={footer}>
      <PeoplePicker chosen={chosen} onChange={setChosen} excludedIds={group.memberIds} />
    </Sheet>
  );
}
