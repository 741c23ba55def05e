import { STEPS } from '@companion/rules/passes/status';
import { useTranslation } from 'react-i18next';
import { useOffice } from '../../hooks/useOffice';
import { Fact } from '../ui/Fact';

/** Whatever this reader was sent about a pass; the server leaves out what they may not see. */
export function PassFacts({ kind, pass }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const when = (instant) => instant && dayAndTime(instant);
  const facts = {
    type: pass.type && t(`passes.types.${pass.type}`),
    reason: pass.reason,
    exitTime: when(pass.exitAt),
    returnTime: when(pass.returnAt),
    host: pass.host?.name,
    purpose: pass.purpose,
    from: when(pass.validFrom),
    until: when(pass.validTo),
    decidedBy: pass.approver?.name,
    comment: pass.comment,
  };
  return (
    <>
      {Object.entries(facts).map(([name, value]) => (
        <Fact key={name} label={t(`passes.fields.${name}`)} value={value} />
      ))}
      {Object.entries(STEPS[kind]).map(([step, field]) => (
        <Fact key={step} label={t(`passes.${kind}.recorded.${step}`)} value={when(pass[field])} />
      ))}
    </>
  );
}
