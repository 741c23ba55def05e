import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { joined } from './words';

const MARKS = {
  done: { name: 'check-circle', tone: 'success' },
  failed: { name: 'close-circle', tone: 'error' },
  stopped: { name: 'minus-circle', tone: 'quiet' },
  current: { name: 'clock-outline', tone: 'link' },
  ahead: { name: 'circle-outline', tone: 'outline' },
};

function decisionSteps(request) {
  const { status, decidedAt: at, decidedBy: by, comment, loanStatus } = request;
  if (status === 'withdrawn') return [{ key: 'withdrawn', mark: 'stopped', at }];
  if (status === 'rejected') return [{ key: 'rejected', mark: 'failed', at, by, comment }];
  if (status === 'submitted') {
    const ofTwo = request.firstApprovedAt ? 'awaitingSecond' : 'awaitingFirst';
    return [
      { key: request.needsSecondApproval ? ofTwo : 'awaitingDecision', mark: 'current' },
      { key: 'payout', mark: 'ahead' },
    ];
  }
  const payout = {
    approved: { key: 'awaitingPayout', mark: 'current' },
    cancelled: { key: 'cancelled', mark: 'stopped', comment },
  }[loanStatus];
  return [
    { key: 'approved', mark: 'done', at, by },
    payout ?? { key: 'paidOut', mark: 'done', day: request.paidOn },
  ];
}

function stepsOf(request) {
  const { createdAt, firstApprovedAt, firstApprover } = request;
  return [
    { key: 'submitted', mark: 'done', at: createdAt },
    firstApprovedAt && {
      key: 'firstApproved',
      mark: 'done',
      at: firstApprovedAt,
      by: firstApprover,
    },
    ...decisionSteps(request),
  ].filter(Boolean);
}

export function Timeline({ request }) {
  const { t } = useTranslation();
  const { dayAndTime, dayName } = useOffice();
  const line = { backgroundColor: useColors().border };
  const steps = stepsOf(request);

  return (
    <View
      role="list"
      aria-label={t('loans.timeline.title')}
      aria-live="polite"
      // The page may hold no control, and a keyboard must be able to scroll it.
      tabIndex={0}
      style={styles.steps}
    >
      {steps.map(({ key, mark, at, day, by, comment }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={key} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon {...MARKS[mark]} />
              {isLast ? null : <View style={[styles.line, line]} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text weight="medium" tone={mark === 'ahead' ? 'quiet' : 'text'}>
                {t(`loans.timeline.${key}`)}
              </Text>
              {at || day ? (
                <Text variant="caption" tone="quiet">
                  {joined(at ? dayAndTime(at) : dayName(day), by?.name)}
                </Text>
              ) : null}
              {comment ? (
                <Text variant="detail" selectable>
                  {comment}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { marginTop: 8 },
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2 },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: 16 },
});
