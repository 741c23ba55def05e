import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { destinationOf } from '../../navigation/destinations';
import { passQueries } from '../../stores/passes';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { OfficeTimeNote } from '../ui/OfficeTimeNote';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { StatusPill } from './StatusPill';

/** The page of one's gate or guest passes. `describe(pass)` gives a row's `{ title, detail }`. */
export function OwnPassList({ kind, describe }) {
  const { t } = useTranslation();
  const path = `/${kind}-passes`;
  const create = () => router.push(`${path}/new`);
  return (
    <Screen footer={<Button icon="plus" label={t(`passes.${kind}.new`)} onPress={create} />}>
      <QueryList
        cards
        query={useQuery(passQueries[kind].list)}
        hint={{ icon: destinationOf(path).icon, message: t(`passes.${kind}.empty`) }}
        header={useOffice().differsFromPhone ? <OfficeTimeNote /> : null}
        renderItem={(pass) => (
          <Card flush onPress={() => router.push(`${path}/${pass.id}`)}>
            <Row {...describe(pass)} trailing={<StatusPill pass={pass} />} />
          </Card>
        )}
      />
    </Screen>
  );
}
