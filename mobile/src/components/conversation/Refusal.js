import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { retryQueued } from '../../stores/chat/outbox';
import { useColors } from '../../theme/useColors';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { BUBBLE_RADIUS } from './Bubble';
import { useOpenConversation } from './viewState';

/** Why the server would not take a message, and what can be done about it. */
export function Refusal({ message }) {
  const { t } = useTranslation();
  const { actions } = useOpenConversation();
  return (
    <View style={[styles.refusal, { backgroundColor: useColors().errorTint }]}>
      <Text role="alert" variant="detail" tone="error" style={styles.reason}>
        {message.error}
      </Text>
      <View style={styles.choices}>
        <Button
          kind="text"
          destructive
          label={t('actions.delete')}
          onPress={() => actions.remove([message])}
        />
        <Button
          kind="text"
          label={t('actions.retry')}
          onPress={() => retryQueued(message.clientId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { alignSelf: 'flex-end', maxWidth: '86%', marginTop: 2, borderRadius: BUBBLE_RADIUS },
  reason: { paddingHorizontal: 12, paddingTop: 8 },
  choices: { flexDirection: 'row', justifyContent: 'flex-end' },
});
