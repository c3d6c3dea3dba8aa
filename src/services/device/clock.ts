export interface Clock {
  getCurrentTime(): Date;
  /** Milliseconds since an arbitrary origin. Changing the device's time does not affect it. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
