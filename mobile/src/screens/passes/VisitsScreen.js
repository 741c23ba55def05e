import { DeskList } from '../../components/passes/DeskList';
import { PassCard } from '../../components/passes/PassCard';
import { visitsQuery } from '../../stores/passes';

export function VisitsScreen() {
  return (
    <DeskList
      query={visitsQuery}
      words="passes.visits"
      icon="badge-account-outline"
      renderItem={(pass) => <PassCard kind="guest" pass={pass} />}
    />
  );
}
