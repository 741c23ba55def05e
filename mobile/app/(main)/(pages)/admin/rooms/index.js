export { AdminRoomsScreen as default } from '../../../../../src/screens/rooms/AdminRoomsScreen';
