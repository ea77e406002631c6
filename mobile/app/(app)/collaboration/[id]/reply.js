export { ReplyScreen as default } from '../../../../src/features/collaborations/briefs/ReplyScreen';
