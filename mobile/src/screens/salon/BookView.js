import { useTranslation } from 'react-i18next';
import { ServicePicker } from '../../components/salon/Choices';
import { WeekPlanner } from '../../components/salon/WeekPlanner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { useOffice } from '../../hooks/useOffice';

function Moving({ visit, onKeep }) {
  const { t } = useTranslation();
  const when = useOffice().dayAndTime(visit.start);
  return (
    <Card flush>
      <Row
        icon="swap-horizontal"
        title={t('salon.book.moving')}
        detail={t('salon.book.movingDetail', { when })}
        trailing={<Button kind="text" compact label={t('salon.visit.keep')} onPress={onKeep} />}
      />
    </Card>
  );
}

export function BookView({ service, week, own, moving, onKeep, ...planner }) {
  return (
    <>
      {moving ? <Moving visit={moving} onKeep={onKeep} /> : <ServicePicker service={service} />}
      <Loaded query={week}>
        {() => (
          <Loaded query={own}>
            {() => <WeekPlanner week={week.data} own={own.data} moving={moving} {...planner} />}
          </Loaded>
        )}
      </Loaded>
    </>
  );
}
