import { statusAt } from '@companion/rules/passes/status';
import { Decision } from '../../components/passes/Decision';
import { DeskList } from '../../components/passes/DeskList';
import { PassCard } from '../../components/passes/PassCard';
import { useNow } from '../../hooks/useNow';
import { approvalsQuery } from '../../stores/passes';

export function ApprovalsScreen() {
  const now = useNow();
  return (
    <DeskList
      query={approvalsQuery}
      words="passes.approvals"
      icon="check-decagram-outline"
      renderItem={(pass) => (
        <PassCard kind="gate" pass={pass}>
          {statusAt(pass, now) === 'pending' ? <Decision pass={pass} /> : null}
        </PassCard>
      )}
    />
  );
}
