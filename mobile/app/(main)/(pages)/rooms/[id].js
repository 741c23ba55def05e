export { RoomScreen as default } from '../../../../src/screens/rooms/RoomScreen';
