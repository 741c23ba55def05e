import { decisionInput } from '@companion/rules/passes/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { decideGatePass } from '../../api/passes';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../stores/overlays';
import { Input } from '../form/Input';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** For one pending pass. Outcomes are toasts, as the card goes the moment that anyone decides. */
export function Decision({ pass }) {
  const { t } = useTranslation();
  const [comment, setComment] = useState('');
  const [chosen, setChosen] = useState(null);
  const problem = decisionInput.shape.comment.safeParse(comment).error?.issues[0].message;
  const { run, isBusy } = useAction(async (decision, options) => {
    setChosen(decision.status);
    await decideGatePass(pass.id, decision, options);
    showToast(t(`passes.approvals.${decision.status}`, { name: pass.employee.name }));
  });

  const deciding = (status) => ({
    busy: isBusy && chosen === status,
    disabled: Boolean(problem),
    onPress: () => run({ status, comment }),
    style: styles.button,
  });

  return (
    <>
      <Input
        label={t('passes.approvals.comment')}
        value={comment}
        onChangeText={setComment}
        error={Boolean(problem)}
      />
      <Notice tone="error" message={problem} />
      <View style={styles.buttons}>
        <Button
          kind="outlined"
          destructive
          label={t('passes.approvals.reject')}
          {...deciding('rejected')}
        />
        <Button label={t('passes.approvals.approve')} {...deciding('approved')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8, marginTop: 4 },
  button: { flex: 1 },
});
