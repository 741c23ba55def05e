import { monthName } from '@companion/rules/loans/months';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { fullDate, joined } from './words';

function Entry({ entry, onReverse }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { kind, month, principal, interest, stands } = entry;
  const title = t(`loans.ledger.${kind}`, { month: month && monthName(month) });
  const isReversed = !stands && kind !== 'reversal';
  const detail = joined(
    fullDate(entry.date),
    isReversed && t('loans.ledger.reversed'),
    interest !== 0 && t('loans.ledger.interest', { amount: money.format(Math.abs(interest)) }),
    entry.reference,
  );

  return (
    <>
      <Row
        title={title}
        detail={detail}
        style={onReverse && styles.withButton}
        trailing={
          <View style={styles.end}>
            <Text
              weight="medium"
              tone={isReversed ? 'quiet' : 'text'}
              style={isReversed && styles.struck}
            >
              {money.format(principal + interest)}
            </Text>
            {onReverse ? (
              <IconButton
                icon="undo-variant"
                label={t('finance.loan.reverseOf', { entry: title })}
                disabled={!stands}
                onPress={() => onReverse(entry)}
              />
            ) : null}
          </View>
        }
      />
      {entry.note ? (
        <Text variant="detail" selectable style={styles.note}>
          {entry.note}
        </Text>
      ) : null}
    </>
  );
}

/** A loan's entries, newest first. Finance passes `onReverse`. */
export function Ledger({ entries, onReverse }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <Section title={t('loans.ledger.title')}>
      <Card flush>
        {[...entries].reverse().map((entry) => (
          <Entry key={entry.id} entry={entry} onReverse={onReverse} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', alignItems: 'center' },
  withButton: { paddingRight: 4 },
  note: { paddingHorizontal: 16, paddingBottom: 10, marginTop: -6 },
  struck: { textDecorationLine: 'line-through' },
});
