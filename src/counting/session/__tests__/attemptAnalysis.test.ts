import { calculateMeanRepDuration, countReasons, findBlockingReason } from '../attemptAnalysis';

const COUNTED = { outcome: 'counted' };
const SHALLOW = { outcome: 'rejected', reason: 'Go lower' };
const NO_LOCKOUT = { outcome: 'noLockout', reason: 'Lock out arms' };

describe('countReasons', () => {
  it('orders the reasons by frequency', () => {
    expect(countReasons([SHALLOW, COUNTED, NO_LOCKOUT, NO_LOCKOUT])).toEqual([
      { reason: 'Lock out arms', count: 2 },
      { reason: 'Go lower', count: 1 },
    ]);
  });
});

describe('findBlockingReason', () => {
  it('returns null after two failed attempts', () => {
    expect(findBlockingReason(0, [SHALLOW, SHALLOW])).toBeNull();
  });

  it('returns the most frequent reason after three failed attempts', () => {
    expect(findBlockingReason(0, [SHALLOW, NO_LOCKOUT, NO_LOCKOUT])).toBe('Lock out arms');
  });

  it('returns null once the set has a rep', () => {
    expect(findBlockingReason(1, [SHALLOW, SHALLOW, SHALLOW, COUNTED])).toBeNull();
  });
});

describe('calculateMeanRepDuration', () => {
  it('returns null without attempts', () => {
    expect(calculateMeanRepDuration([])).toBeNull();
  });

  it('excludes the wait before the first attempt', () => {
    const attempts = [12_000, 14_000, 16_000].map(endOffsetMs => ({
      ...COUNTED,
      durationMs: 2000,
      endOffsetMs,
    }));

    expect(calculateMeanRepDuration(attempts)).toBe(2000);
  });
});
