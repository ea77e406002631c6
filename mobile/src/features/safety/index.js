export { REPORT_REASONS, REPORT_TARGETS } from './labels';
