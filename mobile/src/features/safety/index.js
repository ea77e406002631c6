export { createBlockAction, createReportAction } from './actions';
export { REPORT_REASONS, REPORT_TARGETS } from './labels';
