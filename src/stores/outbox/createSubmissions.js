// After this long, a form closes and its change counts as pending.
const SUBMISSION_TIMEOUT_MS = 8000;

/**
 * The Outbox items whose form is still open. A refusal of one of these is only an error on that
 * form. Each submission ends once: by `resolve`, by `reject`, or by being released to the Outbox.
 */
export function createSubmissions({ queue, clock }) {
  const submissionsById = new Map();

  function takeSubmission(id) {
    const submission = submissionsById.get(id);
    submissionsById.delete(id);
    submission?.cancelTimeout();
    return submission;
  }

  async function release(id) {
    const submission = takeSubmission(id);
    await queue.updateItem(id, { isSubmitting: false });
    submission?.resolve(null);
  }

  /**
   * Resolves with the server's record, or with null once the item is left pending.
   * `replacedItem` is the refused item that this one corrects, if any.
   */
  function waitForOutcome(id, replacedItem) {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.schedule(() => release(id), SUBMISSION_TIMEOUT_MS);
      submissionsById.set(id, { resolve, reject, cancelTimeout, replacedItem });
    });
  }

  /** Returns false if no form waits for the item. */
  async function reject(id, error) {
    const submission = takeSubmission(id);
    if (!submission) return false;
    if (submission.replacedItem) {
      // The user may still leave the form, and the item has not been discarded.
      const { message } = error;
      await queue.updateItem(id, {
        status: 'refused',
        isSubmitting: false,
        lastError: message,
        refusal: message,
      });
    } else {
      await queue.removeItem(id);
    }
    submission.reject(error);
    return true;
  }

  return {
    waitForOutcome,
    resolve: (id, record) => takeSubmission(id)?.resolve(record),
    reject,
    release,
    releaseAll: () => Promise.all([...submissionsById.keys()].map(release)),
  };
}
