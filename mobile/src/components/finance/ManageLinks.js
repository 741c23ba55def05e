import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const GROUPS = {
  run: [
    ['payroll', 'payroll', 'calendar-check-outline'],
    ['loans', 'loans', 'hand-coin-outline'],
    ['leavers', 'loans?status=leavers', 'account-arrow-right-outline'],
    ['portfolio', 'portfolio', 'chart-bar'],
    ['decided', 'requests', 'history'],
  ],
  setUp: [
    ['products', 'products', 'tag-outline'],
    ['people', 'people', 'account-cash-outline'],
    ['importPay', 'imports/pay', 'file-upload-outline'],
    ['importLoans', 'imports/loans', 'file-import-outline'],
    ['settings', 'settings', 'tune-variant'],
  ],
};

export function ManageLinks({ counts }) {
  const { t } = useTranslation();
  return Object.entries(GROUPS).map(([group, pages]) => (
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
  ));
}
