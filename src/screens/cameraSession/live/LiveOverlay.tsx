import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenPadding } from '../../../components/useScreenPadding';
import { useWindowClass } from '../../../components/useWindowClass';
import { spacing } from '../../../theme';
import { Scrim } from '../preview/Scrim';
import { LiveCenter } from './LiveCenter';
import { LANDSCAPE_CONTROLS_HEIGHT } from './LiveControls';
import { RepCount } from './RepCount';
import { StatusPills } from './StatusPills';

const COUNT_FONT_SIZE = 184;
const COMPACT_COUNT_FONT_SIZE = 160;
/** The width of two digits, in em. */
const COUNT_COLUMN_RATIO = 1.38;
/** The combined height of the status row above the count and the caption below it. */
const COUNT_SURROUND_HEIGHT = 68;
const SCRIM_FADE_LENGTH = 130;

interface LiveOverlayProps {
  onClose: () => void;
}

/** Arranges the count, the status and the depth bar over the camera image. */
export function LiveOverlay({ onClose }: LiveOverlayProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const padding = useScreenPadding();
  const fontSize = isCompact ? COMPACT_COUNT_FONT_SIZE : COUNT_FONT_SIZE;
  const statusRow = (
    <View style={[styles.statusRow, isLandscape && styles.landscapeStatusRow]}>
      <StatusPills onClose={onClose} />
    </View>
  );

  if (isLandscape) {
    const columnWidth = fontSize * COUNT_COLUMN_RATIO;
    const paddingBottom = padding.paddingBottom + LANDSCAPE_CONTROLS_HEIGHT;
    return (
      <View style={[styles.overlay, styles.landscape, padding, { paddingBottom }]}>
        <Scrim
          edge="left"
          opaqueLength={padding.paddingLeft + columnWidth}
          fadeLength={SCRIM_FADE_LENGTH}
        />
        <View style={[styles.countColumn, { width: columnWidth }]}>
          <RepCount fontSize={fontSize} />
        </View>
        <View style={styles.fill}>
          {statusRow}
          <LiveCenter />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.overlay, { paddingTop: padding.paddingTop }]}>
      <Scrim
        edge="top"
        opaqueLength={padding.paddingTop + fontSize + COUNT_SURROUND_HEIGHT}
        fadeLength={SCRIM_FADE_LENGTH}
      />
      {statusRow}
      <RepCount fontSize={fontSize} />
      <LiveCenter />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: StyleSheet.absoluteFillObject,
  landscape: { flexDirection: 'row' },
  fill: { flex: 1 },
  countColumn: { justifyContent: 'center' },
  statusRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  landscapeStatusRow: { justifyContent: 'flex-end', paddingBottom: 0 },
});
