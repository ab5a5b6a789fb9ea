import { describeFraming } from '../framingHint';

it.each([
  [['ankles'], 'We can’t see your ankles'],
  [['knees', 'ankles'], 'We can’t see your knees or ankles'],
  [['hips', 'knees', 'ankles'], 'We can’t see your hips, knees or ankles'],
])('names the missing parts %j', (missingParts, expected) => {
  expect(describeFraming({ status: 'partsMissing', missingParts }, 'squat').detail).toBe(expected);
});

it('names the missing parts before it mentions light', () => {
  const hint = describeFraming({ status: 'lowConfidence', missingParts: ['hips'] }, 'squat', false);

  expect(hint.detail).toBe('We can’t see your hips');
});

it.each(['lowConfidence', 'noBody'])('mentions light for %s with poor visibility', status => {
  const hint = describeFraming({ status, missingParts: ['hips'] }, 'squat', true);

  expect(hint.detail).toBe('Move to better light or step back');
});

it.each([
  ['pushup', 'Turn sideways'],
  ['jack', 'Face the phone'],
])('corrects the direction of a %s', (exercise, expected) => {
  expect(describeFraming({ status: 'wrongDirection', missingParts: [] }, exercise).title).toBe(
    expected,
  );
});
