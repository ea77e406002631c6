export { SharedFilesScreen as default } from '../../../../src/features/chat/attachments/SharedFilesScreen';
