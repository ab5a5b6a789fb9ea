import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  pickDate,
  pressControl,
  readStoredSessions,
  renderApp,
  typeText,
} from '../../../../dev/testing';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Log manually: Squats');
});

it('stores every field', async () => {
  const startedAt = new Date(2027, 0, 12, 19);
  const note = 'Slow 💪\nאימון בוקר';
  await pressControl('Jumping Jacks', 'radio');
  typeText('Reps', ' 040');
  await pickDate(startedAt);
  typeText('Minutes', '1');
  typeText('Seconds', '05');
  typeText('Note', note);

  await pressControl('Save');

  expect(readStoredSessions(app)).toMatchObject([
    {
      exercise: 'jack',
      source: 'manual',
      reps: 40,
      startedAt: startedAt.toISOString(),
      durationSec: 65,
      note,
    },
  ]);
});

it('steps the typed reps', async () => {
  typeText('Reps', '19');

  await pressControl('One rep more');

  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('20');
});

it('stores one session after a double tap on Save', async () => {
  typeText('Reps', '20');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(readStoredSessions(app)).toHaveLength(1);
});

it('keeps the input after a failed write', async () => {
  typeText('Reps', '20');
  app.storage.shouldFailWrites = true;

  await pressControl('Save');

  expect(screen.getByText("Couldn't save — retry")).toBeOnTheScreen();
  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('20');
});

it('closes an untouched form on Cancel', async () => {
  await pressControl('Cancel');

  expect(screen.queryByLabelText('Reps')).not.toBeOnTheScreen();
});

it('closes a changed form without saving only after confirmation', async () => {
  typeText('Reps', '20');

  await pressControl('Cancel');
  await pressControl('Discard changes');

  expect(screen.queryByLabelText('Reps')).not.toBeOnTheScreen();
  expect(readStoredSessions(app)).toEqual([]);
});
