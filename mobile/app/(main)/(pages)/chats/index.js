export { ConversationsScreen as default } from '../../../../src/screens/chat/ConversationsScreen';
