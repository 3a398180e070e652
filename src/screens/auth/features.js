/** What Qistwar does, as the welcome slides and the portal's sign-in page tell it. */
export const FEATURES = [
  {
    icon: 'document-text-outline',
    title: 'Sell on qist in minutes',
    message: 'Enter the price and the advance. The schedule and the agreement are ready to sign.',
  },
  {
    icon: 'calendar-outline',
    title: 'Know who owes today',
    message: 'See every due and late installment, and send a WhatsApp reminder with one tap.',
  },
  {
    icon: 'wallet-outline',
    title: 'Account for every rupee',
    message: 'Record payments at the counter or at the door, even with no internet.',
  },
];
