import { DELETION_DELAY_DAYS } from '@qistwar/core/deletion.js';

/** What the deletion screen says, by the scope that core's getDeletionScope gives a member. */
export const DELETION_TEXTS = {
  business: {
    title: 'Delete business and account',
    actionLabel: 'Delete business',
    confirmation: `It will be deleted for good in ${DELETION_DELAY_DAYS} days, unless an owner withdraws the request.`,
    consequences: [
      `After ${DELETION_DELAY_DAYS} days, all customers, plans, payments, agreements and photos are deleted for good, and so is your login.`,
      'Until then everything keeps working, and you can change your mind.',
      'Every owner gets an email, and the whole team sees a countdown.',
    ],
  },
  membership: {
    title: 'Leave and delete my account',
    actionLabel: 'Leave business',
    confirmation: 'You will need a new invite to come back.',
    consequences: [
      'You lose access to this business at once.',
      'The business keeps its records, with your name on your entries and any cash that you have not handed over.',
      'On the next screen you can delete your login too, or join another business.',
    ],
  },
};
