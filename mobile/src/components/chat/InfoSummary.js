import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { switchTo } from '../../navigation/moves';
import { useMe } from '../../stores/account';
import { removeMember } from '../../stores/chat/conversationActions';
import { confirm } from '../../stores/overlays';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ConversationAvatar';
import { PreferenceRows } from './PreferenceRows';

function LeaveRow({ group: { id, name, ownerId, memberIds } }) {
  const { t } = useTranslation();
  const me = useMe();
  const leave = useAction((_, options) => removeMember(id, me.id, options));
  const handsOver = ownerId === me.id && memberIds.length > 1;

  async function ask() {
    const isConfirmed = await confirm({
      title: t('chat.info.leaveTitle', { name }),
      message: t(handsOver ? 'chat.info.leaveAsOwner' : 'chat.info.leaveMessage'),
      confirmLabel: t('chat.info.leave'),
      destructive: true,
    });
    if (isConfirmed && (await leave.run())) switchTo('/chats');
  }

  return <Row icon="exit-to-app" tone="error" title={t('chat.info.leave')} onPress={ask} />;
}

/** Who a chat is with, and the caller's own settings for it. */
export function InfoSummary({ conversation }) {
  const { t } = useTranslation();
  const { title, peer, memberIds } = conversation;
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <ConversationAvatar conversation={conversation} size={88} />
        <Text variant="figure" center>
          {title}
        </Text>
        <Text variant="detail" tone="quiet" center>
          {peer
            ? peer.title || peer.department
            : t('chat.info.members', { count: memberIds.length })}
        </Text>
      </View>
      <Card flush>
        {peer ? (
          <Row
            icon="account-outline"
            title={t('chat.info.profile')}
            onPress={() => router.push(`/directory/${peer.id}`)}
          />
        ) : null}
        <PreferenceRows conversation={conversation} />
        {conversation.type === 'group' ? <LeaveRow group={conversation} /> : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 16, paddingBottom: 8, gap: 16 },
  identity: { alignItems: 'center', gap: 4 },
});
