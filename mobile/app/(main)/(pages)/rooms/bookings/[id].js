export { BookingScreen as default } from '../../../../../src/screens/rooms/BookingScreen';
