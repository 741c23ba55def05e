import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { switchTo } from '../../navigation/moves';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { ConversationRow } from './ConversationRow';
import { useListedConversations } from './useListedConversations';

const SHOWN = 3;

function open(id) {
  router.push(`/chats/${id}`);
}

export function RecentChats() {
  const { t } = useTranslation();
  const list = useListedConversations();
  const items = list.data?.items.filter(({ archived }) => !archived).slice(0, SHOWN);
  const seeAll = { label: t('chat.list.seeAll'), onPress: () => switchTo('/chats') };
  const startOne = { label: t('chat.list.startOne'), onPress: () => router.push('/chats/new') };

  return (
    <Section title={t('chat.list.recent')} action={list.data?.items.length ? seeAll : undefined}>
      <Card flush>
        <Loaded
          query={{ ...list, data: items && { items } }}
          hint={{ message: t('chat.list.empty.all'), action: startOne }}
        >
          {() =>
            items.map((item) => <ConversationRow key={item.id} conversation={item} onOpen={open} />)
          }
        </Loaded>
      </Card>
    </Section>
  );
}
