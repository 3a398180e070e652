import { createReminderSchema, reminderListQuerySchema } from '@qistwar/core/schemas/message.js';
import { createReminder } from './createReminder.js';
import { listReminders, loadReminder } from './readReminders.js';

export const reminderRoutes = [
  {
    method: 'post',
    path: '/reminders',
    access: 'recordCollections',
    status: 201,
    body: createReminderSchema,
    handle: createReminder,
  },
  {
    method: 'get',
    path: '/reminders',
    access: 'viewAccounts',
    query: reminderListQuerySchema,
    handle: listReminders,
  },
  {
    method: 'get',
    path: '/reminders/:id',
    access: 'viewAccounts',
    handle: ({ pool, businessId, params }) => loadReminder(pool, businessId, params.id),
  },
];
