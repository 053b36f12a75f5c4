/** Decides, write by write, whether the fake storage and keystore do as asked. */
export const interruptions = {
  reset() {
    Object.assign(this, { countdown: Infinity, mode: null, isDead: false, isFull: false });
  },

  /**
   * Upsets the write after `skip` good ones. 'fail' refuses it; 'failLate' stores it and still reports
   * an error; 'kill' and 'killLate' do the same and then refuse everything, as a dead process would.
   */
  plan(skip, mode) {
    Object.assign(this, { countdown: skip, mode });
  },

  write(apply, { needsSpace } = {}) {
    if (this.isDead || (this.isFull && needsSpace)) throw new Error('database or disk is full');
    this.countdown -= 1;
    if (this.countdown !== -1) return apply();
    if (this.mode.endsWith('Late')) apply();
    this.isDead = this.mode.startsWith('kill');
    throw new Error('write interrupted');
  },
};

interruptions.reset();
