export class FakeHaptics {
  effects = [];

  async playTap() {
    this.effects.push('tap');
  }

  async playImpact() {
    this.effects.push('impact');
  }

  async playSuccess() {
    this.effects.push('success');
  }
}
