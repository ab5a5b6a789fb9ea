export interface Check {
  description: string;
  /** Throws on failure. A returned string is printed after `description`. */
  run: () => string | void | Promise<string | void>;
}

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];
