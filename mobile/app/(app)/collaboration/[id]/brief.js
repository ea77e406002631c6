export { BriefEditorScreen as default } from '../../../../src/features/collaborations/briefs/BriefEditorScreen';
