export { ReportScreen as default } from '../../src/features/safety/ReportScreen';
