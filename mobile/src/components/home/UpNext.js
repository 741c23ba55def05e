import { millis } from '@companion/rules/common/durations';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { destinationOf } from '../../navigation/destinations';
import { homeQuery } from '../../stores/home';
import { Card } from '../ui/Card';
import { OfficeTimeNote } from '../ui/OfficeTimeNote';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

/** The next booking of each module. */
export function UpNext() {
  const { t } = useTranslation();
  const { calendar, dayName, timeRange } = useOffice();
  const now = useNow();
  const coming =
    useQuery(homeQuery).data?.appointments.filter(({ end }) => millis(end) > now) ?? [];
  const next = coming.filter(
    (item) => item === coming.find(({ module }) => module === item.module),
  );

  if (next.length === 0) return null;
  return (
    <Section title={t('home.upNext')}>
      <Card flush>
        {next.map((item) => (
          <Row
            key={item.id}
            icon={destinationOf(item.link).icon}
            title={item.title}
            detail={[`${dayName(calendar.dateOf(item.start))}, ${timeRange(item)}`, item.detail]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => router.push(item.link)}
          />
        ))}
      </Card>
      <OfficeTimeNote />
    </Section>
  );
}
