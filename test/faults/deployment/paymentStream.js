import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { getBusinessDay } from '@qistwar/core/days.js';
import times from 'lodash/times.js';
import { buildPaymentInput } from '../../support/inputs.js';
import { waitUntil } from '../../support/waitUntil.js';

const SENDERS_PER_SERVER = 3;
const MAX_PAYMENTS_PER_SENDER = 1000;
const MAX_ATTEMPTS_PER_PAYMENT = 1000;
const SEND_INTERVAL_MS = 50;

/** Returns the response, or null if the connection failed or the server asks for a retry. */
async function attemptPayment(client, payment) {
  const response = await client.request('post', '/payments', payment).catch(() => null);
  if (!response || response.status === 503) return null;
  assert.ok(
    response.status < 300,
    `A payment got ${response.status}: ${JSON.stringify(response.body)}`,
  );
  return response;
}

/**
 * Sends payments for `plans` through `clients`, one for each server. Like the Outbox, it repeats a
 * payment under the same clientId until it is acknowledged; each retry goes to the next server.
 */
export function startPaymentStream(clients, plans) {
  const acknowledgements = [];
  const errors = [];
  let sentCount = 0;
  let isStopped = false;

  async function sendPayment(firstServerIndex) {
    sentCount += 1;
    const payment = buildPaymentInput({
      planId: plans[sentCount % plans.length].id,
      amount: 1 + (sentCount % 97),
      date: getBusinessDay(new Date()),
    });
    for (let retryCount = 0; retryCount < MAX_ATTEMPTS_PER_PAYMENT; retryCount += 1) {
      const serverIndex = (firstServerIndex + retryCount) % clients.length;
      const response = await attemptPayment(clients[serverIndex], payment);
      if (response) {
        const isRepeat = response.status === 200;
        return { ...payment, id: response.body.id, serverIndex, retryCount, isRepeat };
      }
      await delay(SEND_INTERVAL_MS, undefined, { ref: false });
    }
    throw new Error(`Payment ${payment.clientId} failed ${MAX_ATTEMPTS_PER_PAYMENT} times`);
  }

  async function runSender(serverIndex) {
    for (let count = 0; count < MAX_PAYMENTS_PER_SENDER && !isStopped; count += 1) {
      acknowledgements.push(await sendPayment(serverIndex));
      await delay(SEND_INTERVAL_MS);
    }
  }

  const senders = times(clients.length * SENDERS_PER_SERVER, (index) =>
    runSender(index % clients.length).catch((error) => errors.push(error)),
  );

  function throwSenderError() {
    if (errors.length > 0) throw errors[0];
  }

  /** Resolves once each server has acknowledged `paymentCount` further payments. */
  function waitForEachServer(paymentCount) {
    const startIndex = acknowledgements.length;
    const countPayments = (index) =>
      acknowledgements.slice(startIndex).filter(({ serverIndex }) => serverIndex === index).length;
    return waitUntil(() => {
      throwSenderError();
      return clients.every((_, index) => countPayments(index) >= paymentCount);
    });
  }

  /** Lets the payments in progress finish, and returns every acknowledgement. */
  async function stop() {
    isStopped = true;
    await Promise.all(senders);
    throwSenderError();
    return acknowledgements;
  }

  const isEverySenderWaiting = () => sentCount - acknowledgements.length === senders.length;

  return { waitForEachServer, isEverySenderWaiting, stop };
}
