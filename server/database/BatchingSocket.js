import { Socket } from 'node:net';

/**
 * pg corks its socket for each statement. Uncorking only at the end of the tick sends all the
 * statements that were issued together with one system call.
 */
export class BatchingSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}
