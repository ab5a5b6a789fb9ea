import { DATASETS } from './datasets';
import { SCENARIOS } from './scenarios';

function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

/** The query parameters of app.html and their values. The first value is the default. */
export const PREVIEW_CHOICES = {
  source: [...listKeys(SCENARIOS), 'Real model'],
  room: ['Dark', 'Bright'],
  data: ['Saved in this browser', ...listKeys(DATASETS)],
  permission: ['granted', 'undetermined', 'denied'],
  failure: ['None', 'Camera', 'Model', 'Storage read', 'Storage write'],
} as const;

export type PreviewOptions = {
  [Name in keyof typeof PREVIEW_CHOICES]: (typeof PREVIEW_CHOICES)[Name][number];
};

/** Throws if a parameter has a value that is not in `PREVIEW_CHOICES`. */
export function parsePreviewOptions(query: URLSearchParams): PreviewOptions {
  const entries = Object.entries<readonly string[]>(PREVIEW_CHOICES).map(([name, choices]) => {
    const value = query.get(name) ?? choices[0];
    if (!choices.includes(value)) {
      throw new Error(
        `Query parameter ${name} is "${value}"; expected one of: ${choices.join(', ')}.`,
      );
    }
    return [name, value];
  });
  return Object.fromEntries(entries);
}
