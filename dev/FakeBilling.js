import { REFUSAL_MESSAGES } from '../src/constants/billing';

export const SLOW_REPLY_DELAY_MS = 3000;

/** A store that keeps one subscription in memory. */
export class FakeBilling {
  /** 'succeed', 'cancelled', 'slow', 'unreachable', 'pending' or 'refused'. */
  mode = 'succeed';
  isPremium = false;
  hasPendingPurchase = false;
  product = { price: '$4.99', period: { unit: 'month', count: 1 } };
  storeName = 'App Store';
  subscriptionPageOpenCount = 0;
  listeners = new Set();

  constructor({ clock }) {
    this.clock = clock;
  }

  async getStatus() {
    await this.waitForReply();
    return this.buildResult();
  }

  async getProduct() {
    await this.waitForReply();
    return this.product;
  }

  async purchase() {
    await this.waitForReply();
    if (this.mode === 'cancelled') {
      return this.buildResult({ reason: 'cancelled' });
    }
    if (this.mode === 'refused') {
      return this.buildResult({ reason: 'refused', message: REFUSAL_MESSAGES.billingUnavailable });
    }
    if (this.mode === 'pending') {
      this.hasPendingPurchase = true;
      return this.buildResult({ reason: 'pending' });
    }
    this.isPremium = true;
    return this.buildResult();
  }

  async restore() {
    await this.waitForReply();
    return this.buildResult({ reason: this.hasPendingPurchase ? 'pending' : 'nothingToRestore' });
  }

  addListener(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  async openSubscriptionPage() {
    this.subscriptionPageOpenCount += 1;
  }

  getStoreName() {
    return this.storeName;
  }

  // The methods below are not part of the service.

  /** Changes the subscription outside the app, as an approval or a refund does, and emits the event. */
  setPremium(isPremium) {
    this.isPremium = isPremium;
    this.hasPendingPurchase = false;
    this.listeners.forEach((listener) => listener());
  }

  async waitForReply() {
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_DELAY_MS));
    }
    if (this.mode === 'unreachable') {
      throw new Error('The store is unreachable');
    }
  }

  buildResult(failureReason) {
    const checkedAt = new Date(this.clock.getNow()).toISOString();
    const status = { premium: this.isPremium, checkedAt };
    return this.isPremium ? status : { ...status, ...failureReason };
  }
}
