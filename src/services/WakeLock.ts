/** Prevents the screen from sleeping between `acquire` and `release`. */
export interface WakeLock {
  acquire(): void;
  release(): void;
}
