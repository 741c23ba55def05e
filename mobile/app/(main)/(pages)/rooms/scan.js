export { DoorScanScreen as default } from '../../../../src/screens/rooms/DoorScanScreen';
