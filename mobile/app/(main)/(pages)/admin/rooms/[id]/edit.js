export { EditRoomScreen as default } from '../../../../../../src/screens/rooms/RoomFormScreen';
