import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupDetailsSheet } from '../../components/chat/GroupDetailsSheet';
import { useStartConversation } from '../../components/chat/useStartConversation';
import { PeoplePicker } from '../../components/directory/PeoplePicker';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { useMe } from '../../stores/account';
import { startConversation } from '../../stores/chat/conversationActions';

function open(id) {
  router.replace(`/chats/${id}`);
}

function NewGroup({ onBack }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState([]);
  const [isNaming, setNaming] = useState(false);
  const memberIds = chosen.map(({ id }) => id);

  return (
    <Screen
      title={t('chat.new.group')}
      tone="chatBar"
      background="chatBar"
      leading={<IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />}
      footer={
        <Button
          label={t('chat.new.next', { count: chosen.length })}
          disabled={chosen.length === 0}
          onPress={() => setNaming(true)}
        />
      }
    >
      <PeoplePicker chosen={chosen} onChange={setChosen} excludedIds={[useMe().id]} />
      {isNaming ? (
        <GroupDetailsSheet
          title={t('chat.new.group')}
          submitLabel={t('chat.new.create')}
          send={(details, options) =>
            startConversation({ type: 'group', memberIds, ...details }, options)
          }
          onDone={open}
          onClose={() => setNaming(false)}
        />
      ) : null}
    </Screen>
  );
}

export function NewConversationScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const [isGroup, setGroup] = useState(false);
  const { start } = useStartConversation(open);
  if (isGroup) return <NewGroup onBack={() => setGroup(false)} />;

  return (
    <Screen title={t('chat.new.chat')} tone="chatBar" background="chatBar">
      <PeoplePicker
        excludedIds={[me.id]}
        onPick={({ id }) => start({ type: 'direct', memberIds: [id] })}
        header={
          <Row
            icon="account-multiple-plus-outline"
            tone="link"
            title={t('chat.new.group')}
            onPress={() => setGroup(true)}
            style={styles.newGroup}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ newGroup: { gap: 22, paddingLeft: 26, minHeight: 56 } });
