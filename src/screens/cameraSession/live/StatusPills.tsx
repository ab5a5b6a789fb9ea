import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { CloseIcon } from '../../../components/icons';
import { pillStyles } from '../../../components/PillButton';
import { getDurationSec, isCounting } from '../../../counting/session';
import { colors, radii } from '../../../theme';
import { formatDuration } from '../../../utils/formatNumber';
import { useSessionValue } from '../state/SessionContext';

interface StatusPillsProps {
  onClose: () => void;
}

/** The timer, followed by the stability while counting and by the close button otherwise. */
export function StatusPills({ onClose }: StatusPillsProps): ReactElement {
  const duration = formatDuration(useSessionValue(getDurationSec));
  const isActive = useSessionValue(isCounting);
  const isStable = useSessionValue(state => state.stable);
  return (
    <View style={styles.row}>
      <View accessible role="timer" aria-label={`Time ${duration}`} style={pillStyles.pill}>
        <AppText variant="number">{duration}</AppText>
      </View>
      {isActive ? (
        <View accessible style={pillStyles.pill}>
          <View style={[styles.dot, !isStable && styles.unstableDot]} />
          <AppText variant="button" color={isStable ? colors.text : colors.amber}>
            {isStable ? 'steady' : 'shaky'}
          </AppText>
        </View>
      ) : (
        <IconButton icon={CloseIcon} label="Close" variant="opaque" onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  dot: { backgroundColor: colors.mint, borderRadius: radii.pill, height: 9, width: 9 },
  unstableDot: { backgroundColor: colors.amber },
});
