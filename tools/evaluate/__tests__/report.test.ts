import { formatJsonOutput, formatReport } from '../report';

const REJECTION = { outcome: 'rejected', reason: 'Go lower' };
const RESULT = {
  entry: { file: 'clip.mp4', exercise: 'pushup' },
  strictness: 'standard',
  reps: 1,
  rejected: 2,
  repTimesSec: [1.5],
  attempts: [{ outcome: 'counted' }, REJECTION, REJECTION],
  hints: ['Turn sideways'],
  steadyFraction: 0.9,
};

describe('formatReport', () => {
  it('prints one row per case', () => {
    const [, row] = formatReport([RESULT]).split('\n');

    expect(row.replace(/ {2,}/g, '|')).toBe(
      'clip.mp4|pushup|-|-|1|-|2|90%|Go lower ×2; Turn sideways',
    );
  });

  it('prints the score of labelled cases', () => {
    const labelled = { ...RESULT, entry: { ...RESULT.entry, expectedReps: 1 } };

    expect(formatReport([labelled, RESULT])).toMatch(/Correct cases +1 of 1/);
  });

  it('omits the score without labels', () => {
    expect(formatReport([RESULT])).not.toContain('Correct cases');
  });
});

describe('formatJsonOutput', () => {
  it('writes the counts and the feedback of each case', () => {
    expect(JSON.parse(formatJsonOutput([RESULT]))).toMatchObject([
      {
        file: 'clip.mp4',
        exercise: 'pushup',
        reps: 1,
        rejected: 2,
        repTimesSec: [1.5],
        rejectionReasons: ['Go lower', 'Go lower'],
        hints: ['Turn sideways'],
        steadyFraction: 0.9,
      },
    ]);
  });
});
