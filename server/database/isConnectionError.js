// Socket errors, then SQLSTATE: connection exception, too many connections, server shutting down.
const ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|0800\d|53300|57P0[123])$/;
// pg gives these errors no code.
const ERROR_MESSAGE_PATTERN = /^Connection terminated|is not queryable|when trying to connect/;

/** Tells whether a query failed because PostgreSQL cannot be reached, so that a retry may work. */
export function isConnectionError(error) {
  return (
    error.syscall === 'connect' ||
    ERROR_CODE_PATTERN.test(error.code) ||
    ERROR_MESSAGE_PATTERN.test(error.message)
  );
}
