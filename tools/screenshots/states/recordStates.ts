import { simulateKeyboard } from '../deviceSimulation';
import type { ScreenState } from '../ScreenState';
import { defineTabState } from './stateDefinitions';

const CAMERA_ROW = /^Push-ups, .*Camera/;
const MANUAL_ROW = /, Manual/;
const LONG_NOTE =
  'Park, after the run 🏃 Cold hands, wet grass.\nThe first twenty were easy and the last five were slow.\nNext time: warm up the wrists, set the phone further back and rest two minutes between sets.';

const tab = 'History';

export const RECORD_STATES: ScreenState[] = [
  defineTabState({ name: 'entry-new', tab, buttons: ['Log a set'] }),
  defineTabState({
    name: 'entry-field-errors',
    tab,
    buttons: ['Log a set', /^Date: /],
    async finishState(app) {
      await app.typeText('Choose a date', '2027-01-15');
      await app.pressControl(/^Date: /);
      await app.typeText('Seconds', '75');
      await app.typeText('Reps', '2.5');
    },
  }),
  defineTabState({
    name: 'entry-keyboard-open',
    tab,
    buttons: ['Log a set', 'One rep more'],
    async finishState(app, device) {
      await app.typeText('Note', 'Hotel room, before breakfast.');
      await simulateKeyboard(app, device);
    },
  }),
  defineTabState({ name: 'entry-edit-manual', tab, buttons: [MANUAL_ROW, 'Edit'] }),
  defineTabState({
    name: 'entry-edit-camera',
    tab,
    options: { data: 'Largest numbers' },
    buttons: [CAMERA_ROW, 'Edit'],
  }),
  defineTabState({
    name: 'entry-discard-confirmation',
    tab,
    buttons: ['Log a set', 'One rep more', 'Cancel'],
  }),
  defineTabState({
    name: 'entry-save-failed',
    tab,
    options: { failure: 'Storage write' },
    buttons: ['Log a set', 'One rep more', 'Save'],
  }),

  defineTabState({ name: 'detail-camera', tab, buttons: [CAMERA_ROW] }),
  defineTabState({ name: 'detail-manual', tab, buttons: [MANUAL_ROW] }),
  defineTabState({
    name: 'detail-edited',
    tab,
    buttons: [/^Squats, .*Camera/, 'Edit', 'One rep more', 'Save'],
  }),
  defineTabState({
    name: 'detail-largest-numbers',
    tab,
    options: { data: 'Largest numbers' },
    buttons: [/^Jumping Jacks, /],
  }),
  defineTabState({
    name: 'detail-long-note',
    tab,
    buttons: [MANUAL_ROW, 'Edit'],
    async finishState(app) {
      await app.typeText('Note', LONG_NOTE);
      await app.pressControl('Save');
    },
  }),
  defineTabState({ name: 'detail-delete-confirmation', tab, buttons: [CAMERA_ROW, 'Delete'] }),
];
