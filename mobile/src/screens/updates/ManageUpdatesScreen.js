import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { Tabs } from '../../components/ui/Tabs';
import { SurveyCard } from '../../components/updates/SurveyCard';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { managedUpdatesQuery } from '../../stores/updates';

function ManagedAnnouncement({ update: { id, title, publishedAt, readCount } }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  return (
    <Card flush>
      <Row
        title={title}
        detail={`${dayAndTime(publishedAt)} · ${t('updates.manage.readCount', { count: readCount })}`}
        trailing={<Icon name="pencil-outline" />}
        onPress={() => router.push(`/admin/updates/announcement?id=${id}`)}
      />
    </Card>
  );
}

function ManagedSurvey({ update }) {
  const { t } = useTranslation();
  return (
    <SurveyCard
      survey={update}
      detail={t('updates.manage.responseCount', { count: update.responseCount })}
      onPress={() => router.push(`/admin/updates/results/${update.id}`)}
    />
  );
}

const KINDS = {
  announcements: {
    Item: ManagedAnnouncement,
    form: 'announcement',
    add: 'updates.manage.newAnnouncement',
    empty: 'updates.noAnnouncements',
  },
  surveys: {
    Item: ManagedSurvey,
    form: 'survey',
    add: 'updates.manage.newSurvey',
    empty: 'updates.noSurveys',
  },
};

export function ManageUpdatesScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState('announcements');
  const { Item, form, add, empty } = KINDS[kind];
  const tabs = Object.keys(KINDS).map((value) => ({ value, label: t(`updates.${value}`) }));

  return (
    <Screen
      under={<Tabs options={tabs} value={kind} onChange={setKind} />}
      footer={
        <Button icon="plus" label={t(add)} onPress={() => router.push(`/admin/updates/${form}`)} />
      }
    >
      <QueryList
        key={kind}
        cards
        query={useQuery(managedUpdatesQuery, { kind })}
        hint={{ message: t(empty) }}
        renderItem={(update) => <Item update={update} />}
      />
    </Screen>
  );
}
