import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { MessageButton } from '../../components/chat/MessageButton';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { employeeQuery } from '../../stores/directory';
import { showToast } from '../../stores/overlays';

// A comma makes the phone wait for the switchboard before it dials the extension.
function callLink(switchboard, extension) {
  const numbers = [switchboard, extension].map((number) => number.replace(/[^\d+]/g, ''));
  return `tel:${numbers.filter(Boolean).join(',')}`;
}

function Profile({ person }) {
  const { t } = useTranslation();
  const me = useMe();
  const call = () =>
    Linking.openURL(callLink(me.office.switchboard, person.phoneExt)).catch(() =>
      showToast(t('directory.cannotCall')),
    );

  return (
    <>
      <View style={styles.identity}>
        <Avatar of={person} size={96} />
        <Text variant="headline" center>
          {person.name}
        </Text>
        <Text tone="quiet" center>
          {person.title}
        </Text>
      </View>
      {person.active ? null : <Notice tone="neutral" message={t('directory.left')} />}
      {person.active && person.id !== me.id ? (
        <View style={styles.actions}>
          <MessageButton personId={person.id} style={styles.action} />
          <Button
            kind="outlined"
            icon="phone-outline"
            label={t('directory.call')}
            disabled={!person.phoneExt}
            onPress={call}
            style={styles.action}
          />
        </View>
      ) : null}
      <Card>
        <Fact label={t('directory.department')} value={person.department} />
        <Fact label={t('directory.extension')} value={person.phoneExt} />
      </Card>
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen scroll title={t('directory.profile')}>
      <Loaded query={useQuery(employeeQuery, { id })}>
        {(person) => <Profile person={person} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingTop: 8 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
