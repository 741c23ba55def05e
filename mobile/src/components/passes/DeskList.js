import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { Screen } from '../layout/Screen';
import { OfficeTimeNote } from '../ui/OfficeTimeNote';
import { QueryList } from '../ui/QueryList';
import { Tabs } from '../ui/Tabs';

const VIEWS = ['current', 'earlier'];

/** A page of other people's passes, current and earlier. `words` is the key of its strings. */
export function DeskList({ query, words, icon, renderItem }) {
  const { t } = useTranslation();
  const { differsFromPhone } = useOffice();
  const [view, setView] = useState('current');
  const options = VIEWS.map((value) => ({ value, label: t(`${words}.${value}`) }));
  return (
    <Screen under={<Tabs options={options} value={view} onChange={setView} />}>
      <QueryList
        key={view}
        cards
        query={useQuery(query, { view })}
        hint={{ icon, message: t(`${words}.empty.${view}`) }}
        header={differsFromPhone ? <OfficeTimeNote /> : null}
        estimatedItemSize={220}
        renderItem={renderItem}
      />
    </Screen>
  );
}
