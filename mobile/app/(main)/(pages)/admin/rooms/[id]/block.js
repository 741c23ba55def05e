export { BlockRoomScreen as default } from '../../../../../../src/screens/rooms/BlockRoomScreen';
