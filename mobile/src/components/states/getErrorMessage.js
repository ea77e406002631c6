import { ApiError } from '../../api';

/** Returns an `ApiError`'s user-facing message. Other errors' messages are technical. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
