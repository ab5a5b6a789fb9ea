export interface Haptics {
  triggerTick(): void;
}
