/** The terms that a new business starts with. The agreement numbers each line as one clause. */
export const DEFAULT_AGREEMENT_TERMS = [
  'The Buyer has inspected the product and received it in good working order.',
  'The Buyer will pay each installment on or before its due date and take a receipt for every payment.',
  'The total price is fixed. Nothing is added to it for late payment.',
  'Until the total price is paid, the Buyer will not sell, pledge or give away the product.',
  'Loss, theft or damage does not reduce the amount owed. Any warranty is that of the manufacturer.',
  'If two installments are overdue, the Seller may ask for the whole balance at once, or take the product back and set its market value against the balance.',
  'Each Guarantor is jointly and severally liable for any amount that the Buyer does not pay.',
  'The Buyer and each Guarantor will tell the Seller of a new address or phone number within seven days, and agree to reminders by phone, SMS and WhatsApp.',
  'When the total price is paid, the Seller will give the Buyer a clearance letter.',
].join('\n');
