import { MemoryStorage } from '../../../dev/MemoryStorage';

/**
 * Storage that fails one chosen write. In a fault, `writeIndex` counts the keys that an operation
 * writes or removes, `isApplied` lets that write take effect first, and `isKill` makes it never
 * settle, as if the process had ended.
 */
export class FaultyStorage extends MemoryStorage {
  /** Runs `operation`, and resolves with `acknowledged`, `rejected` or `killed`. */
  runWithFault(fault, operation) {
    this.fault = fault;
    this.writeIndex = 0;
    this.injectedError = new Error('Injected write failure.');
    return new Promise((resolve, reject) => {
      this.reportKill = () => resolve('killed');
      operation().then(
        () => resolve('acknowledged'),
        error => (error === this.injectedError ? resolve('rejected') : reject(error)),
      );
    }).finally(() => {
      this.fault = null;
    });
  }

  setItem(key, value) {
    return this.interceptWrite(() => super.setItem(key, value));
  }

  removeItem(key) {
    return this.interceptWrite(() => super.removeItem(key));
  }

  async interceptWrite(write) {
    const isFaulty = this.fault?.writeIndex === this.writeIndex++;
    if (!isFaulty || this.fault.isApplied) {
      await write();
    }
    if (isFaulty && this.fault.isKill) {
      this.reportKill();
      await new Promise(() => {});
    }
    if (isFaulty) {
      throw this.injectedError;
    }
  }
}
