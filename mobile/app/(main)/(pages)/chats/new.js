export { NewConversationScreen as default } from '../../../../src/screens/chat/NewConversationScreen';
