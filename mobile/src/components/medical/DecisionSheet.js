import { remainingOf } from '@companion/rules/medical/limits';
import { claimDecisionInput } from '@companion/rules/medical/schemas';
import { useTranslation } from 'react-i18next';
import { decideClaim } from '../../api/medical';
import { useServerForm } from '../../hooks/useServerForm';
import { claimsToReviewQuery } from '../../stores/medical';
import { confirmDiscard, showToast } from '../../stores/overlays';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ClaimDetails } from './Claim';
import { MemberLimit } from './MemberLimit';

export function DecisionSheet({ claim, onClose }) {
  const { t } = useTranslation();
  const { id, employee, memberName, member, amount } = claim;
  const isOverLimit = amount > remainingOf(member);
  const form = useServerForm({
    schema: claimDecisionInput,
    defaultValues: { status: 'approved', comment: '' },
    async send(decision, options) {
      await decideClaim(id, decision, options);
      showToast(t(`medical.decided.${decision.status}`));
      claimsToReviewQuery.invalidate();
      onClose();
    },
  });

  function decision(status) {
    return {
      label: t(`medical.decide.${status}`),
      busy: form.isBusy && form.getValues('status') === status,
      onPress() {
        if (form.isBusy) return;
        form.setValue('status', status);
        form.submit();
      },
    };
  }

  async function close() {
    if (!form.getValues('comment') || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <TextField form={form} name="comment" label={t('medical.comment')} />
      <Notice tone="error" message={form.refusal?.message} />
      <Button {...decision('approved')} disabled={isOverLimit} />
      <Button {...decision('rejected')} kind="outlined" destructive />
    </>
  );
  return (
    <Sheet title={employee.name} footer={footer} onClose={close}>
      <Notice tone="warning" message={isOverLimit && t('medical.cannotApprove')} />
      <Notice tone="warning" message={!member.active && t('medical.coverEnded')} />
      <ClaimDetails claim={claim} />
      <Card>
        <MemberLimit name={memberName} member={member} />
      </Card>
    </Sheet>
  );
}
