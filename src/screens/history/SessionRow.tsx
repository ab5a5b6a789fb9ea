import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { TrashIcon } from '../../components/icons';
import { SessionRowContent } from '../../components/SessionRowContent';
import { Touchable } from '../../components/Touchable';
import { applyOpacity, colors, radii, spacing } from '../../theme';
import type { Session } from '../../types';
import { formatDate } from '../../utils/formatDate';
import { formatCount, formatDuration } from '../../utils/formatNumber';
import { EXERCISE_LABELS, SOURCE_LABELS } from '../../utils/labels';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SessionRowProps {
  session: Session;
  isBest: boolean;
  onOpen: (sessionId: string) => void;
  onDelete: (sessionId: string) => void;
}

function describeSession(session: Session, isBest: boolean): string {
  return [
    EXERCISE_LABELS[session.exercise],
    formatCount(session.reps, 'rep'),
    formatDate(new Date(session.startedAt), 'time'),
    session.durationSec !== null && `duration ${formatDuration(session.durationSec)}`,
    SOURCE_LABELS[session.source],
    session.edited && 'edited',
    isBest && 'personal best',
  ]
    .filter(Boolean)
    .join(', ');
}

function SwipeableSessionRow({ session, isBest, onOpen, onDelete }: SessionRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  // FlashList recycles this component for other sessions, which must not appear swiped.
  useEffect(() => {
    if (isSwipedRef.current) {
      isSwipedRef.current = false;
      swipeableRef.current?.reset();
    }
  }, [session.id]);

  function handlePress(): void {
    if (!isSwipedRef.current) {
      onOpen(session.id);
    }
  }

  function renderDeleteAction(): ReactElement {
    return (
      <Touchable aria-hidden onPress={() => onDelete(session.id)} style={styles.deleteAction}>
        <TrashIcon color={colors.redText} size={20} />
        <AppText variant="chip" color={colors.redText} maxFontSizeMultiplier={1.3}>
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      containerStyle={styles.container}
    >
      <View style={styles.row}>
        <Touchable
          aria-label={describeSession(session, isBest)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(session.id)}
          onPress={handlePress}
        >
          <SessionRowContent session={session} isBest={isBest} />
        </Touchable>
      </View>
    </Swipeable>
  );
}

export const SessionRow = memo(SwipeableSessionRow);

const styles = StyleSheet.create({
  container: { borderRadius: radii.control, marginBottom: spacing.sm },
  row: {
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  deleteAction: {
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.red, 0.2),
    borderRadius: radii.control,
    gap: spacing.xs,
    justifyContent: 'center',
    marginLeft: spacing.sm,
    width: 84,
  },
});
