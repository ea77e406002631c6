export { ApplicantsScreen as default } from '../../../src/features/applicants/ApplicantsScreen';
