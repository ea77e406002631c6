export { useApiClient, useApiUrl, useResolveUrl } from './ApiContext';
export { ApiProvider } from './ApiProvider';
export { createApiClient } from './client';
export { useIsOnline } from './connectivity';
export { ApiError } from './errors';
export { useNotificationListener, usePushGateway, useSocket, useSocketEvent } from './events';
export { MATCH_RADIUS_KM, RESUBMISSION_DELAY_DAYS } from './productRules';
export {
  createPathFilter,
  invalidateReads,
  useApiMutation,
  useApiQuery,
  useCompleteList,
  useInvalidatePaths,
  useNextPages,
  usePaginatedQuery,
} from './queries';
export { getLimit, getSchema, getSchemaExtension } from './schemas';
export { useUploadFile } from './uploads';
