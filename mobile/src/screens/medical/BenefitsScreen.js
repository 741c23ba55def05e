import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ClaimCard, ClaimDetails } from '../../components/medical/Claim';
import { DecisionSheet } from '../../components/medical/DecisionSheet';
import { Button } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { Sheet } from '../../components/ui/Sheet';
import { Tabs } from '../../components/ui/Tabs';
import { useQuery } from '../../hooks/useQuery';
import { useCounts } from '../../navigation/useCounts';
import { claimsToReviewQuery } from '../../stores/medical';

export function BenefitsScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('waiting');
  const [chosen, setChosen] = useState(null);
  const claims = useQuery(claimsToReviewQuery, { view });
  const counts = useCounts();
  // If a colleague decides it meanwhile, the sheet stays, so that the refusal can say so.
  const opened = chosen && (claims.data?.items.find(({ id }) => id === chosen.id) ?? chosen);
  const close = () => setChosen(null);

  const importCover = (
    <Button
      kind="outlined"
      icon="file-table-outline"
      label={t('imports.kinds.cover.title')}
      onPress={() => router.push('/benefits/import')}
    />
  );
  return (
    <Screen footer={importCover}>
      <Tabs
        value={view}
        onChange={setView}
        options={[
          { value: 'waiting', label: t('medical.views.waiting'), count: counts.benefits },
          { value: 'decided', label: t('medical.views.decided') },
        ]}
      />
      <QueryList
        key={view}
        cards
        query={claims}
        hint={{ icon: 'clipboard-pulse-outline', message: t(`medical.empty.${view}`) }}
        renderItem={(claim) => <ClaimCard claim={claim} onPress={() => setChosen(claim)} />}
      />
      {opened?.status === 'submitted' ? <DecisionSheet claim={opened} onClose={close} /> : null}
      {opened?.decidedAt ? (
        <Sheet title={opened.employee.name} onClose={close}>
          <ClaimDetails claim={opened} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
