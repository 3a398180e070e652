/** Presents a payment of a replayed plan, which carries `allocations` and `balanceAfter`. */
export function presentPayment(payment, plan, membersById) {
  return {
    customerId: plan.customerId,
    productName: plan.productName,
    ...payment,
    receivedByName: membersById[payment.receivedBy].name,
    deletedByName: membersById[payment.deletedBy]?.name ?? null,
    createdAt: new Date(payment.createdAt),
    deletedAt: payment.deletedAt && new Date(payment.deletedAt),
  };
}
