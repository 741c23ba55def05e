import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupDetailsSheet } from '../../components/chat/GroupDetailsSheet';
import { InfoSummary } from '../../components/chat/InfoSummary';
import { useMembersTab } from '../../components/chat/useMembersTab';
import { useMessagesTab } from '../../components/chat/useMessagesTab';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { QueryList } from '../../components/ui/QueryList';
import { Tabs } from '../../components/ui/Tabs';
import { useMe } from '../../stores/account';
import { changeGroup } from '../../stores/chat/conversationActions';
import { refreshConversations, useConversation } from '../../stores/chat/conversations';

const MESSAGE_TABS = ['visual', 'document', 'voice', 'pinned'];

function EditButton({ group }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const close = () => setEditing(false);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('chat.info.edit')}
        onPress={() => setEditing(true)}
      />
      {isEditing ? (
        <GroupDetailsSheet
          title={t('chat.info.edit')}
          submitLabel={t('actions.save')}
          group={group}
          send={(details, options) => changeGroup(group.id, details, options)}
          onDone={close}
          onClose={close}
        />
      ) : null}
    </>
  );
}

// One list serves every tab, so that the page scrolls as a whole and keeps its place.
function Info({ conversation }) {
  const { t } = useTranslation();
  const tabs = conversation.type === 'group' ? ['members', ...MESSAGE_TABS] : MESSAGE_TABS;
  const [tab, setTab] = useState(tabs[0]);
  const members = useMembersTab(conversation, { enabled: tab === 'members' });
  const messages = useMessagesTab(conversation, tab, { enabled: tab !== 'members' });
  const { tools, ...list } = tab === 'members' ? members : messages;
  const options = tabs.map((value) => ({ value, label: t(`chat.info.tabs.${value}`) }));

  const header = (
    <>
      <InfoSummary conversation={conversation} />
      <Tabs options={options} value={tab} onChange={setTab} />
      {tools}
    </>
  );
  return <QueryList header={header} {...list} />;
}

export function InfoScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { conversation, error } = useConversation(id);
  const isOwner = conversation?.ownerId === useMe().id;

  return (
    <Screen
      title={t(`chat.info.${conversation?.type ?? 'direct'}`)}
      actions={isOwner ? <EditButton group={conversation} /> : null}
    >
      <Loaded query={{ data: conversation, error, refetch: () => refreshConversations(id) }}>
        {() => <Info conversation={conversation} />}
      </Loaded>
    </Screen>
  );
}
