import pino from 'pino';

// An error's message can quote a value, such as a CNIC, a phone number or an e-mail address.
const PERSONAL_DATA_PATTERN = /\d[\d -]{8,}\d|[\w.+-]+@[\w-]+\.[\w.-]+/g;
const MIN_LOG_WRITE_BYTES = 4096;
const MAX_BUFFERED_LOG_BYTES = 8 * 1024 * 1024;
const LOG_FLUSH_INTERVAL_MS = 100;

const maskPersonalData = (text) => text?.replace(PERSONAL_DATA_PATTERN, '[masked]');

/** Writes JSON lines. Log an error as `{ code, stack }`: its other properties can hold row values. */
export function createLogger(
  destination = pino.destination({
    sync: false,
    minLength: MIN_LOG_WRITE_BYTES,
    maxLength: MAX_BUFFERED_LOG_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  }),
) {
  const options = {
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { stack: maskPersonalData },
  };
  return pino(options, destination);
}

export function logError(logger, error, message) {
  logger.error({ code: error.code, stack: error.stack }, message);
}
