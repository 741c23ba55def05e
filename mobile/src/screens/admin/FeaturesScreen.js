import { FLAGS } from '@companion/rules/office/flags';
import { useTranslation } from 'react-i18next';
import { setFlag } from '../../api/office';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { goBack } from '../../navigation/moves';
import { useMe } from '../../stores/account';
import { checklistQuery } from '../../stores/admin';

function FlagSwitch({ flag }) {
  const { t } = useTranslation();
  const toggle = useAction(async (enabled, options) => {
    await setFlag(flag, enabled, options);
    checklistQuery.invalidate();
  });
  return (
    <SwitchRow
      title={t(`modules.${flag}`)}
      detail={t(`staff.features.${flag}`)}
      value={useMe().flags[flag]}
      onChange={toggle.run}
    />
  );
}

export function FeaturesScreen() {
  const { t } = useTranslation();
  const steps = useFreshQuery(checklistQuery).data?.items ?? [];
  const isUndecided = steps.some(({ key, isDone }) => key === 'features' && !isDone);
  const keepOff = useAction(async () => {
    for (const flag of FLAGS) await setFlag(flag, false);
    goBack('/admin/features');
  });

  return (
    <Screen scroll>
      <Text tone="quiet">{t('admin.featuresNote')}</Text>
      <Card flush>
        {FLAGS.map((flag) => (
          <FlagSwitch key={flag} flag={flag} />
        ))}
      </Card>
      {isUndecided ? (
        <Button
          kind="outlined"
          label={t('staff.features.keepOff')}
          busy={keepOff.isBusy}
          onPress={keepOff.run}
        />
      ) : null}
    </Screen>
  );
}
