import type { ReactElement } from 'react';

import { CameraIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EXERCISES, type Session } from '../../types';
import { EXERCISE_LABELS } from '../../utils/labels';
import { DateTimeField } from './DateTimeField';
import { DurationField } from './DurationField';
import { getMinReps, type EntryErrors, type EntryValues } from './entryForm';
import { FormField } from './FormField';
import { NoteField } from './NoteField';
import { RepsField } from './RepsField';
import { useFieldScrolling } from './useFieldScrolling';

interface EntryFieldsProps {
  session: Session;
  values: EntryValues;
  errors: EntryErrors;
  onChange: (changes: Partial<EntryValues>) => void;
}

/** The editable fields of `session`. A camera session has only reps, date and note. */
export function EntryFields({ session, values, errors, onChange }: EntryFieldsProps): ReactElement {
  const { scrollViewProps, getFieldHandlers } = useFieldScrolling();
  const isManual = session.source === 'manual';
  return (
    <ScrollContent {...scrollViewProps}>
      {isManual ? (
        <FormField label="Exercise">
          <SegmentedControl
            label="Exercise"
            options={EXERCISES}
            optionLabels={EXERCISE_LABELS}
            value={values.exercise}
            onChange={exercise => onChange({ exercise })}
          />
        </FormField>
      ) : (
        <Notice
          tone="positive"
          icon={CameraIcon}
          title={`${EXERCISE_LABELS[session.exercise]}, counted by camera`}
          message="If you change anything, the set is marked as edited."
        />
      )}
      <RepsField
        value={values.reps}
        minReps={getMinReps(session)}
        error={errors.reps}
        onChange={reps => onChange({ reps })}
        {...getFieldHandlers('reps')}
      />
      <DateTimeField
        value={values.startedAt}
        error={errors.startedAt}
        onChange={startedAt => onChange({ startedAt })}
        {...getFieldHandlers('startedAt')}
      />
      {isManual && (
        <DurationField
          values={values}
          errors={errors}
          onChange={onChange}
          {...getFieldHandlers('duration')}
        />
      )}
      <NoteField
        value={values.note}
        error={errors.note}
        onChange={note => onChange({ note })}
        {...getFieldHandlers('note')}
      />
    </ScrollContent>
  );
}
