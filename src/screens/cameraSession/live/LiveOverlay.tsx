import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowClass } from '../../../components/useWindowClass';
import { isCounting } from '../../../counting/session';
import { spacing } from '../../../theme';
import { TopScrim } from '../preview/TopScrim';
import { useSessionValue } from '../state/SessionContext';
import { DepthBar } from './DepthBar';
import { LiveHeader } from './LiveHeader';
import { LivePrompt } from './LivePrompt';

interface LiveOverlayProps {
  onClose: () => void;
}

/** The content over the camera image after the set has started. */
export function LiveOverlay({ onClose }: LiveOverlayProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const isActive = useSessionValue(isCounting);
  return (
    <View style={StyleSheet.absoluteFill}>
      {!isLandscape && (
        <TopScrim fadeHeight={isCompact ? 48 : 96}>
          <LiveHeader onClose={onClose} />
        </TopScrim>
      )}
      <View style={[styles.row, !isLandscape && styles.portraitRow]}>
        <ScrollView bounces={false} contentContainerStyle={styles.prompt}>
          <LivePrompt />
        </ScrollView>
        {isActive && !isLandscape && <DepthBar />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  portraitRow: { paddingHorizontal: spacing.gutter },
  prompt: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
});
