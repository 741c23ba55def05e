export { RoomsScreen as default } from '../../../../src/screens/rooms/RoomsScreen';
