-- An invented shop as release 1.0.0 stored it (pg_dump --data-only), without sessions or password
-- hashes and with a shortened agreement. That release's triggers restore its totals.
INSERT INTO public.users VALUES
	('a2afd6ca-0ca2-4dd1-a9b2-cf50476e292c', 'cf80bb11-df05-4b41-919d-37d5f5adb46a@example.test', 'Haji Rafiq', '', '2025-03-10 07:00:00+00'),
	('488af957-f6e9-49c4-b7b6-8428ebcf10f8', '3437a7c3-705b-49b2-8da5-480fd3a2fd33@example.test', 'Bilal Gujjar', '', '2025-03-10 07:00:00+00');
INSERT INTO public.businesses VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 'Rafiq Electronics', 'Lahore', '+923001112233', NULL, 20.00, 'The Buyer has inspected the product and received it in good working order.
The Buyer will pay each installment on or before its due date and take a receipt for every payment.
The total price is fixed. Nothing is added to it for late payment.
Until the total price is paid, the Buyer will not sell, pledge or give away the product.
Loss, theft or damage does not reduce the amount owed. Any warranty is that of the manufacturer.
If two installments are overdue, the Seller may ask for the whole balance at once, or take the product back and set its market value against the balance.
Each Guarantor is jointly and severally liable for any amount that the Buyer does not pay.
The Buyer and each Guarantor will tell the Seller of a new address or phone number within seven days, and agree to reminders by phone, SMS and WhatsApp.
When the total price is paid, the Seller will give the Buyer a clearance letter.', 'Assalam o Alaikum {name},
Your installment of {amount} is due on {dueDate}. Your remaining balance is {balance}.
Thank you,
{business}', 'Assalam o Alaikum {name},
{amount} is overdue on your account since {dueDate}. Please pay it today. Your remaining balance is {balance}.
{business}
{phone}', 'Assalam o Alaikum {guarantor},
You are the guarantor for {name}, who has {amount} overdue since {dueDate}. Please ask them to pay, or call us.
{business}
{phone}', 'Assalam o Alaikum {name},
We received your payment of {amount} on {date}. Your remaining balance is {balance}.
Receipt no: {reference}
Paid for: {paidFor}
Still overdue: {overdue}
Next due: {nextDueAmount} on {nextDueDate}
Thank you,
{business}', NULL, '2025-03-10 07:00:00+00', NULL);
INSERT INTO public.members VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '59e41df9-8b77-487f-8569-4118d1073b10', 'a2afd6ca-0ca2-4dd1-a9b2-cf50476e292c', 'Haji Rafiq', 'owner', true, '2025-03-10 07:00:00+00'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '7892bbc4-e4a7-41d0-9210-dc897474b7ea', '488af957-f6e9-49c4-b7b6-8428ebcf10f8', 'Bilal Gujjar', 'recovery', true, '2025-03-10 07:00:00+00');
INSERT INTO public.customers VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '2c3fe223-d723-4d1a-b84b-75d38bc819c3', '2c3fe223-d723-4d1a-b84b-75d38bc819c3', 'Asif Mehmood', DEFAULT, 'Yousaf Ali', '3520200000011', '+923000000001', NULL, 'House 4, Street 9, Ichhra', NULL, NULL, NULL, NULL, NULL, NULL, 'asif mehmood 3520200000011 03000000001 00923000000001 ag20250001', NULL, '59e41df9-8b77-487f-8569-4118d1073b10', '2025-03-10 07:00:00+00', '2025-03-10 07:00:00+00', DEFAULT),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '1b7a7fd8-b711-4d5e-a662-aa3401a6ab0f', NULL, 'Imran Yousaf', DEFAULT, NULL, NULL, '+923000000101', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'imran yousaf 03000000101 00923000000101', 'd53db765-ea94-4cb8-bfe2-4ec2b6af97a5', '59e41df9-8b77-487f-8569-4118d1073b10', '2025-03-10 07:00:00+00', '2025-03-10 07:00:00+00', DEFAULT),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 'f5b1654a-f549-4f62-85d6-5a7400910366', 'f5b1654a-f549-4f62-85d6-5a7400910366', 'Zahid Rana', DEFAULT, 'Yousaf Ali', '3520200000031', '+923000000003', NULL, 'House 4, Street 9, Ichhra', NULL, NULL, NULL, NULL, NULL, NULL, 'zahid rana 3520200000031 03000000003 00923000000003', NULL, '59e41df9-8b77-487f-8569-4118d1073b10', '2025-04-12 07:00:00+00', '2025-04-12 07:00:00+00', DEFAULT);
INSERT INTO public.accounts VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '1b7a7fd8-b711-4d5e-a662-aa3401a6ab0f', 9000, 0, 60, '2025-03-10', '2025-03-11'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '2c3fe223-d723-4d1a-b84b-75d38bc819c3', 50000, 0, 45, '2025-05-10', '2025-05-11'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 'f5b1654a-f549-4f62-85d6-5a7400910366', 0, 0, 60, NULL, NULL);
INSERT INTO public.activity_counters VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 15);
INSERT INTO public.activity VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 1, '59e41df9-8b77-487f-8569-4118d1073b10', 'business.create', 'Created Rafiq Electronics', '9213eb1e-115b-4257-aa08-0efb2602aa73', NULL, '{}', false, '2025-03-10 07:00:00+00', 446163936),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 2, '59e41df9-8b77-487f-8569-4118d1073b10', 'invite.create', 'Made an invite (Recovery agent)', '6ba0ed55-c2a9-4f5a-8386-dee1b070c2eb', NULL, '{}', false, '2025-03-10 07:00:00+00', 1979431677),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 3, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'member.join', 'Joined the team as Recovery agent', '7892bbc4-e4a7-41d0-9210-dc897474b7ea', NULL, '{}', false, '2025-03-10 07:00:00+00', 2113831183),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 4, '59e41df9-8b77-487f-8569-4118d1073b10', 'customer.create', 'Added customer Asif Mehmood', '2c3fe223-d723-4d1a-b84b-75d38bc819c3', '2c3fe223-d723-4d1a-b84b-75d38bc819c3', '{2c3fe223-d723-4d1a-b84b-75d38bc819c3}', false, '2025-03-10 07:00:00+00', 304945030),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 5, '59e41df9-8b77-487f-8569-4118d1073b10', 'guarantor.create', 'Added guarantor Tariq Mehmood', '68224d75-0e53-406d-8a5b-c5ce891c959f', NULL, '{}', false, '2025-03-10 07:00:00+00', 1231694958),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 6, '59e41df9-8b77-487f-8569-4118d1073b10', 'plan.create', 'Sold Galaxy A15 to Asif Mehmood for Rs 70,000', '9505a899-e0ee-4848-b039-001e652b9126', '03e6115f-bd8b-4c6a-9d0e-5376c283867e', '{2c3fe223-d723-4d1a-b84b-75d38bc819c3}', false, '2025-03-10 07:00:00+00', 411990),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 7, '59e41df9-8b77-487f-8569-4118d1073b10', 'import.create', 'Imported 1 account owing Rs 9,000 from register.csv', 'd53db765-ea94-4cb8-bfe2-4ec2b6af97a5', NULL, '{1b7a7fd8-b711-4d5e-a662-aa3401a6ab0f}', false, '2025-03-10 07:00:00+00', 1737780268),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 8, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'payment.create', 'Received Rs 10,000 from Asif Mehmood', '6c830a8d-799e-4633-a8da-16148b0570c2', '6d495710-730e-4eeb-85fe-afb46dd2be08', '{2c3fe223-d723-4d1a-b84b-75d38bc819c3}', false, '2025-04-10 07:00:00+00', 1454652659),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 9, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'handover.create', 'Handed over Rs 4,000', '1fdaa652-e0b2-4cd3-9742-60a9ec051eda', '9bd54a5a-32b3-46ef-9611-a62f36e5c958', '{}', false, '2025-04-10 07:00:00+00', 776005253),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 10, '59e41df9-8b77-487f-8569-4118d1073b10', 'handover.decide', 'Confirmed Rs 4,000 handed over by Bilal Gujjar', '1fdaa652-e0b2-4cd3-9742-60a9ec051eda', NULL, '{}', false, '2025-04-10 07:00:00+00', 447668512),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 11, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'payment.create', 'Received Rs 500 from Asif Mehmood', '0f5546c7-5ae0-4b23-ace8-8813f427f4a8', 'f15acd5c-2373-4d23-a6bf-94ef2b5f0e2f', '{2c3fe223-d723-4d1a-b84b-75d38bc819c3}', false, '2025-04-12 07:00:00+00', 1797359406),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 12, '59e41df9-8b77-487f-8569-4118d1073b10', 'payment.delete', 'Deleted a payment of Rs 500 from Asif Mehmood: Entered twice', '0f5546c7-5ae0-4b23-ace8-8813f427f4a8', NULL, '{2c3fe223-d723-4d1a-b84b-75d38bc819c3}', false, '2025-04-12 07:00:00+00', 1420072124),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 13, '59e41df9-8b77-487f-8569-4118d1073b10', 'customer.create', 'Added customer Zahid', 'f5b1654a-f549-4f62-85d6-5a7400910366', 'f5b1654a-f549-4f62-85d6-5a7400910366', '{f5b1654a-f549-4f62-85d6-5a7400910366}', false, '2025-04-12 07:00:00+00', 1230006763),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 14, '59e41df9-8b77-487f-8569-4118d1073b10', 'blacklist.add', 'Blacklisted Zahid: Moved away', 'f5b1654a-f549-4f62-85d6-5a7400910366', NULL, '{f5b1654a-f549-4f62-85d6-5a7400910366}', false, '2025-04-12 07:00:00+00', 1104742306),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 15, '59e41df9-8b77-487f-8569-4118d1073b10', 'customer.update', 'Edited customer Zahid Rana', 'f5b1654a-f549-4f62-85d6-5a7400910366', NULL, '{f5b1654a-f549-4f62-85d6-5a7400910366}', false, '2025-04-12 07:00:00+00', 1461731032);
INSERT INTO public.agreement_counters VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 2025, 1);
INSERT INTO public.plans VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '840f8f11-75da-4728-9e19-81a5d027d18f', 2, NULL, '1b7a7fd8-b711-4d5e-a662-aa3401a6ab0f', 'Fan', 'other', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 3000, 'cash', NULL, 'installment', 3, 12000, 3000, '2025-02-10', '2025-03-10', 10, 0, 'active', 0, 9000, 0, NULL, NULL, 'd53db765-ea94-4cb8-bfe2-4ec2b6af97a5', '59e41df9-8b77-487f-8569-4118d1073b10', '2025-03-10 07:00:00+00'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', 1, '03e6115f-bd8b-4c6a-9d0e-5376c283867e', '2c3fe223-d723-4d1a-b84b-75d38bc819c3', 'Galaxy A15', 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 60000, 10000, 'cash', 20.00, 'markup', 6, 70000, 10000, '2025-03-10', '2025-04-10', 10, 0, 'active', 10000, 50000, 0, NULL, NULL, NULL, '59e41df9-8b77-487f-8569-4118d1073b10', '2025-03-10 07:00:00+00');
INSERT INTO public.agreements VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '93b5c610-8ea3-4f4b-8002-2d8f803812b0', '9505a899-e0ee-4848-b039-001e652b9126', 'AG-2025-0001', NULL, NULL, '2025-03-10 07:00:00+00', '<p>Agreement AG-2025-0001</p>', NULL, NULL);
INSERT INTO public.blacklist_entries VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 'f5b1654a-f549-4f62-85d6-5a7400910366', 'Zahid', '3520200000031', 'Moved away', '59e41df9-8b77-487f-8569-4118d1073b10', '2025-04-12 07:00:00+00');
INSERT INTO public.cash_days VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '7892bbc4-e4a7-41d0-9210-dc897474b7ea', '2025-04-10', 6000),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '7892bbc4-e4a7-41d0-9210-dc897474b7ea', '2025-04-12', 0);
INSERT INTO public.cash_entries VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 'cdafc26d-2a3e-4a85-9544-24889f192abf', 1, '59e41df9-8b77-487f-8569-4118d1073b10', 'advance', 'cash', 10000, false, '2025-03-10', '2025-03-10', '9505a899-e0ee-4848-b039-001e652b9126', NULL, false, '2025-03-10 07:00:00+00'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '6d495710-730e-4eeb-85fe-afb46dd2be08', 2, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'payment', 'cash', 10000, true, '2025-04-10', '2025-04-10', '9505a899-e0ee-4848-b039-001e652b9126', NULL, false, '2025-04-10 07:00:00+00'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '4749f15c-d8f7-494d-8172-7106638f7a18', 4, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'handover', 'cash', -4000, true, '2025-04-10', '2025-04-10', NULL, NULL, false, '2025-04-10 07:00:00+00'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 'f15acd5c-2373-4d23-a6bf-94ef2b5f0e2f', 5, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'payment', 'cash', 500, true, '2025-04-12', '2025-04-12', '9505a899-e0ee-4848-b039-001e652b9126', NULL, false, '2025-04-12 07:00:00+00'),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '3cbc01bf-f195-44a7-9cef-4ebad51a65cc', 6, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 'payment_deleted', 'cash', -500, true, '2025-04-12', '2025-04-12', '9505a899-e0ee-4848-b039-001e652b9126', NULL, false, '2025-04-12 07:00:00+00');
INSERT INTO public.guarantors VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '68224d75-0e53-406d-8a5b-c5ce891c959f', 'Tariq Mehmood', DEFAULT, 'Mehmood Ahmed', '3520200000021', '+923000000002', NULL, 'House 4, Street 9, Ichhra', NULL, NULL, NULL, NULL, 'Brother', 'tariq mehmood 3520200000021 03000000002 00923000000002', NULL, '2025-03-10 07:00:00+00', '2025-03-10 07:00:00+00');
INSERT INTO public.handovers VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '1fdaa652-e0b2-4cd3-9742-60a9ec051eda', 3, '9bd54a5a-32b3-46ef-9611-a62f36e5c958', '7892bbc4-e4a7-41d0-9210-dc897474b7ea', 4000, false, 'confirmed', NULL, '59e41df9-8b77-487f-8569-4118d1073b10', '2025-04-10 07:00:00+00', '2025-04-10 07:00:00+00');
INSERT INTO public.payments VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '6c830a8d-799e-4633-a8da-16148b0570c2', 1, '6d495710-730e-4eeb-85fe-afb46dd2be08', '9505a899-e0ee-4848-b039-001e652b9126', 10000, '2025-04-10', 'cash', NULL, NULL, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', '2025-04-10 07:00:00+00', NULL, NULL, NULL),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '0f5546c7-5ae0-4b23-ace8-8813f427f4a8', 2, 'f15acd5c-2373-4d23-a6bf-94ef2b5f0e2f', '9505a899-e0ee-4848-b039-001e652b9126', 500, '2025-04-12', 'cash', NULL, NULL, '7892bbc4-e4a7-41d0-9210-dc897474b7ea', '2025-04-12 07:00:00+00', '2025-04-12 07:00:00+00', '59e41df9-8b77-487f-8569-4118d1073b10', 'Entered twice');
INSERT INTO public.imports VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', 'd53db765-ea94-4cb8-bfe2-4ec2b6af97a5', 'register.csv', 1, 1, 9000, 6, '59e41df9-8b77-487f-8569-4118d1073b10', '2025-03-10 07:00:00+00', NULL);
INSERT INTO public.installments VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', 3, '2025-06-10', 10000, 0, 10000, 0, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', 4, '2025-07-10', 10000, 0, 10000, 0, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', 5, '2025-08-10', 10000, 0, 10000, 0, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', 6, '2025-09-10', 10000, 0, 10000, 0, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '840f8f11-75da-4728-9e19-81a5d027d18f', 1, '2025-03-10', 3000, 0, 3000, 0, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '840f8f11-75da-4728-9e19-81a5d027d18f', 2, '2025-04-10', 3000, 0, 3000, 0, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '840f8f11-75da-4728-9e19-81a5d027d18f', 3, '2025-05-10', 3000, 0, 3000, 0, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', 1, '2025-04-10', 10000, 10000, 0, 10000, 0),
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', 2, '2025-05-10', 10000, 0, 10000, 0, 0);
INSERT INTO public.invites VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '6ba0ed55-c2a9-4f5a-8386-dee1b070c2eb', 1, 'Z8CWYD33', 'recovery', NULL, '2025-03-17 07:00:00+00', '7892bbc4-e4a7-41d0-9210-dc897474b7ea', '59e41df9-8b77-487f-8569-4118d1073b10', '2025-03-10 07:00:00+00');
INSERT INTO public.plan_guarantors VALUES
	('9213eb1e-115b-4257-aa08-0efb2602aa73', '9505a899-e0ee-4848-b039-001e652b9126', '68224d75-0e53-406d-8a5b-c5ce891c959f', 1, 'Brother');
SELECT pg_catalog.setval('public.cash_entry_numbers', 6, true);
SELECT pg_catalog.setval('public.held_payments_entry_number_seq', 1, false);
SELECT pg_catalog.setval('public.invites_entry_number_seq', 1, true);
SELECT pg_catalog.setval('public.payments_entry_number_seq', 2, true);
SELECT pg_catalog.setval('public.plan_events_entry_number_seq', 1, false);
SELECT pg_catalog.setval('public.plans_entry_number_seq', 2, true);
SELECT pg_catalog.setval('public.reminders_entry_number_seq', 1, false);
SELECT pg_catalog.setval('public.visits_entry_number_seq', 1, false);
