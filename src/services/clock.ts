export interface ClockService {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export const systemClock: ClockService = { getTime: () => Date.now() };
