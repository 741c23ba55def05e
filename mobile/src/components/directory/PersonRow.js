import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';

export function PersonRow({ person, ...row }) {
  const detail = [person.title, person.department].filter(Boolean).join(' · ');
  return <Row leading={<Avatar of={person} />} title={person.name} detail={detail} {...row} />;
}
