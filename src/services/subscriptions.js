/**
 * The app's interface to a billing vendor. An entry point passes one to `App` as
 * `services.subscriptions`. No feature depends on the entitlement.
 *
 * @typedef {object} SubscriptionProvider
 * @property {() => Promise<Entitlement | null>} getEntitlement
 * @property {(planId: string) => Promise<Entitlement | null>} purchase Shows the vendor's price and
 *   checkout. Resolves with the entitlement afterwards, which is unchanged if the user cancels.
 * @property {() => Promise<Entitlement | null>} restore Looks for an earlier purchase.
 *
 * @typedef {object} Entitlement
 * @property {string} planId A key of SUBSCRIPTION_PLANS.
 * @property {string} paidUntil A `yyyy-MM-dd` day.
 */

export const SUBSCRIPTION_PLANS = {
  monthly: { name: 'Monthly', description: 'Pay every month.' },
  yearly: { name: 'Yearly', description: 'Pay once a year.' },
};
