import { addReminder } from '@qistwar/core/rounds/followUp.js';
import { createReminderSchema } from '@qistwar/core/schemas/message.js';

export const reminderOperation = {
  op: 'reminder',
  path: '/reminders',
  schema: createReminderSchema,
  icon: 'chatbubble-outline',
  describe: () => 'Record of a message',
  getAuthorFields: (member) => ({ sentBy: member.id }),
  applyToBook(book, reminder) {
    const account = book.accounts.get(reminder.customerId);
    return account && { ...account, followUp: addReminder(account.followUp, reminder) };
  },
};
