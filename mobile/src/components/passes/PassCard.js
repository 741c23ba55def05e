import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { PassFacts } from './PassFacts';
import { StatusPill } from './StatusPill';

/** Who a pass is for, its status and its facts. `children` are its actions. */
export function PassCard({ kind, pass, photoSize = 44, children }) {
  const { t } = useTranslation();
  const holder = pass.employee ?? { id: pass.id, name: pass.guestName };
  return (
    <Card role="group" aria-label={holder.name}>
      <Row
        leading={<Avatar of={holder} size={photoSize} />}
        title={holder.name}
        detail={holder.department ?? t('passes.guest.title')}
        trailing={<StatusPill pass={pass} />}
        style={styles.holder}
      />
      <PassFacts kind={kind} pass={pass} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  holder: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 4 },
});
