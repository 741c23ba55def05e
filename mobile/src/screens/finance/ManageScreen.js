import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useQuery } from '../../hooks/useQuery';
import { waitingQuery } from '../../stores/finance';

const GROUPS = {
  run: [
    ['payroll', 'payroll', 'calendar-check-outline'],
    ['loans', 'loans', 'hand-coin-outline'],
    ['leavers', 'loans?status=leavers', 'account-arrow-right-outline'],
    ['portfolio', 'portfolio', 'chart-bar'],
    ['decided', 'requests', 'history'],
    ['trail', 'audit', 'eye-outline'],
  ],
  setUp: [
    ['products', 'products', 'tag-outline'],
    ['people', 'people', 'account-cash-outline'],
    ['importPay', 'imports/pay', 'file-upload-outline'],
    ['importLoans', 'imports/loans', 'file-import-outline'],
    ['settings', 'settings', 'tune-variant'],
  ],
};

export function ManageScreen() {
  const { t } = useTranslation();
  const counts = useQuery(waitingQuery).data ?? {};
  return (
    <Screen scroll title={t('finance.manage')}>
      {Object.entries(GROUPS).map(([group, pages]) => (
        <Section key={group} title={t(`finance.groups.${group}`)}>
          <Card flush>
            {pages.map(([key, path, icon]) => (
              <Row
                key={key}
                icon={icon}
                title={t(`finance.pages.${key}.name`)}
                detail={t(`finance.pages.${key}.caption`)}
                trailing={
                  <>
                    <Badge count={counts[key]} />
                    <Icon name="chevron-right" />
                  </>
                }
                onPress={() => router.push(`/finance/${path}`)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
