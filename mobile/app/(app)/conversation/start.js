export { StartConversationScreen as default } from '../../../src/features/chat/StartConversationScreen';
