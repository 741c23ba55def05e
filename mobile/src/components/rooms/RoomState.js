import { useOffice } from '../../hooks/useOffice';
import { Text } from '../ui/Text';
import { stateInWords } from './words';

export function RoomState({ room, day }) {
  const { text, tone } = stateInWords(room, day, useOffice().calendar);
  return (
    <Text variant="detail" weight="medium" tone={tone}>
      {text}
    </Text>
  );
}
