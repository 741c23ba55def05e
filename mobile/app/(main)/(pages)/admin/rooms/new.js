export { RoomFormScreen as default } from '../../../../../src/screens/rooms/RoomFormScreen';
