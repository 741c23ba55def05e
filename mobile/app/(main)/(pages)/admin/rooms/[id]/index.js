export { AdminRoomScreen as default } from '../../../../../../src/screens/rooms/AdminRoomScreen';
