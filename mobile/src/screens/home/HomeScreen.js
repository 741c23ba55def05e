import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecentChats } from '../../components/chat/RecentChats';
import { Tiles } from '../../components/home/Tiles';
import { UpNext } from '../../components/home/UpNext';
import { Screen } from '../../components/layout/Screen';
import { LunchButton } from '../../components/lunch/LunchButton';
import { IconButton } from '../../components/ui/IconButton';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { LatestAnnouncements } from '../../components/updates/LatestAnnouncements';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { destinationsFor } from '../../navigation/destinations';
import { useCounts } from '../../navigation/useCounts';
import { useMe } from '../../stores/account';
import { formatDate } from '../../utils/dates';

function Greeting() {
  const { t } = useTranslation();
  const [name] = useMe().name.split(' ');
  const { calendar } = useOffice();
  const now = useNow();
  const hour = new Date(now).getHours();
  const partOfDay = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return (
    <View>
      <Text variant="headline">{t(`home.${partOfDay}`, { name })}</Text>
      <Text variant="detail" tone="quiet">
        {formatDate(calendar.dateOf(now), 'EEEE d MMMM')}
      </Text>
    </View>
  );
}

function InboxButton() {
  const { t } = useTranslation();
  const count = useCounts().inbox;
  const name = t('destinations.inbox.name');
  const label = count ? t('navigation.withCount', { name, count }) : name;
  return (
    <IconButton
      icon="bell-outline"
      label={label}
      count={count}
      onPress={() => router.push('/inbox')}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const desks = destinationsFor(me, 'desk');

  return (
    <Screen scroll actions={<InboxButton />}>
      <Greeting />
      <LunchButton />
      <UpNext />
      {desks.length > 0 ? (
        <Section title={t('navigation.work')}>
          <Tiles destinations={desks} />
        </Section>
      ) : null}
      <RecentChats />
      <LatestAnnouncements />
      <Section title={t('home.services')}>
        <Tiles destinations={destinationsFor(me, 'service')} />
      </Section>
    </Screen>
  );
}
