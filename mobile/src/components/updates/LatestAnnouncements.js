import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { homeQuery } from '../../stores/home';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { AnnouncementRow } from './AnnouncementRow';

export function LatestAnnouncements() {
  const { t } = useTranslation();
  return (
    <Section
      title={t('updates.latest')}
      action={{ label: t('actions.seeAll'), onPress: () => router.push('/updates') }}
    >
      <Card flush>
        <Loaded query={useQuery(homeQuery)}>
          {({ announcements }) =>
            announcements.length === 0 ? (
              <Hint message={t('updates.noAnnouncements')} />
            ) : (
              announcements.map((announcement) => (
                <AnnouncementRow key={announcement.id} announcement={announcement} />
              ))
            )
          }
        </Loaded>
      </Card>
    </Section>
  );
}
