export { HistoryScreen as default } from '../../../../src/features/collaborations/briefs/HistoryScreen';
