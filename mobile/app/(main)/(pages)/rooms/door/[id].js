export { DoorScreen as default } from '../../../../../src/screens/rooms/RoomScreen';
