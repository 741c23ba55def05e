import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { QueryList } from '../../components/ui/QueryList';
import { Tabs } from '../../components/ui/Tabs';
import { AnnouncementRow } from '../../components/updates/AnnouncementRow';
import { SurveyCard } from '../../components/updates/SurveyCard';
import { useQuery } from '../../hooks/useQuery';
import { useCounts } from '../../navigation/useCounts';
import { announcementsQuery, surveysQuery } from '../../stores/updates';

function Announcements() {
  const { t } = useTranslation();
  return (
    <QueryList
      cards
      query={useQuery(announcementsQuery)}
      hint={{ icon: 'bullhorn-outline', message: t('updates.noAnnouncements') }}
      renderItem={(announcement) => (
        <Card flush>
          <AnnouncementRow announcement={announcement} />
        </Card>
      )}
    />
  );
}

function Surveys() {
  const { t } = useTranslation();
  return (
    <QueryList
      cards
      query={useQuery(surveysQuery)}
      hint={{ icon: 'poll', message: t('updates.noSurveys') }}
      renderItem={(survey) => (
        <SurveyCard
          survey={survey}
          detail={t('updates.questionCount', { count: survey.questions.length })}
          onPress={() => router.push(`/updates/surveys/${survey.id}`)}
        />
      )}
    />
  );
}

export function UpdatesScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('announcements');
  const { updates = 0, surveys = 0 } = useCounts();
  const tabs = [
    { value: 'announcements', label: t('updates.announcements'), count: updates - surveys },
    { value: 'surveys', label: t('updates.surveys'), count: surveys },
  ];
  return (
    <Screen under={<Tabs options={tabs} value={tab} onChange={setTab} />}>
      {tab === 'surveys' ? <Surveys /> : <Announcements />}
    </Screen>
  );
}
