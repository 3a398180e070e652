const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const USER_FACING_ERROR_NAMES = ['ApiError', 'RuleError'];

/** Returns the text to show for `error`. Unexpected errors are logged and get a generic text. */
export function getErrorMessage(error) {
  if (USER_FACING_ERROR_NAMES.includes(error.name)) return error.message;
  console.error(error);
  return FALLBACK_MESSAGE;
}
