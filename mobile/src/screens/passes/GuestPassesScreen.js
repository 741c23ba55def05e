import { OwnPassList } from '../../components/passes/OwnPassList';
import { useOffice } from '../../hooks/useOffice';

export function GuestPassesScreen() {
  const { dayAndTime } = useOffice();
  const describe = ({ guestName, validFrom, purpose }) => ({
    title: guestName,
    detail: `${dayAndTime(validFrom)} · ${purpose}`,
  });
  return <OwnPassList kind="guest" describe={describe} />;
}
