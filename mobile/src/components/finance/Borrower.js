import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../stores/account';
import { PersonRow } from '../directory/PersonRow';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

/** Who a record belongs to, on a card of a list. */
export function Borrower({ employee, detail, trailing }) {
  return (
    <Row
      leading={<Avatar of={employee} size={40} />}
      title={employee.name}
      detail={detail}
      trailing={<View>{trailing}</View>}
      style={styles.row}
    />
  );
}

/** The same at the top of a page, with the way to their pay profile. */
export function BorrowerCard({ employee }) {
  const { t } = useTranslation();
  const isOwn = useMe().id === employee.id;
  return (
    <>
      <Card flush>
        <PersonRow
          person={employee}
          trailing={
            employee.active ? (
              <Icon name="chevron-right" />
            ) : (
              <View>
                <Pill tone="warning" label={t('finance.left')} />
              </View>
            )
          }
          onPress={() => router.push(`/finance/people/${employee.id}`)}
        />
      </Card>
      <Notice message={isOwn && t('finance.own')} />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: 0 } });
