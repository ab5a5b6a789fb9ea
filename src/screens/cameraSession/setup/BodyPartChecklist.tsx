import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckIcon, CloseIcon } from '../../../components/icons';
import { Tag } from '../../../components/Tag';
import { getRequiredParts } from '../../../counting/framing';
import { colors, spacing } from '../../../theme';
import type { BodyPart, Exercise } from '../../../types';

const PART_LABELS: Record<BodyPart, string> = {
  head: 'Head',
  shoulders: 'Shoulders',
  elbows: 'Elbows',
  wrists: 'Wrists',
  hips: 'Hips',
  knees: 'Knees',
  ankles: 'Ankles',
};

interface BodyPartChecklistProps {
  exercise: Exercise;
  missingParts: readonly BodyPart[];
}

export function BodyPartChecklist({
  exercise,
  missingParts,
}: BodyPartChecklistProps): ReactElement {
  return (
    <View style={styles.checklist}>
      {getRequiredParts(exercise).map(part => {
        const isMissing = missingParts.includes(part);
        const label = PART_LABELS[part];
        return (
          <View
            key={part}
            accessible
            aria-label={`${label}: ${isMissing ? 'not visible' : 'visible'}`}
          >
            <Tag
              size="medium"
              label={label}
              icon={isMissing ? CloseIcon : CheckIcon}
              color={isMissing ? colors.amber : colors.mint}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
