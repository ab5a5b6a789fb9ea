import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { TrophyIcon } from '../../../components/icons';
import { ScaleIn } from '../../../components/ScaleIn';
import { colors, radii, spacing } from '../../../theme';
import { useSessionValue } from '../state/SessionContext';
import { describeCue, type CueContent, type CueTone } from './cueContent';

const MAX_FONT_SIZE = 50;
const LABEL_HEIGHT = 22;
const BEST_CONTENT: CueContent = { label: '', text: 'New best!', tone: 'best' };

const BACKGROUND_COLORS: Record<CueTone, string> = {
  neutral: colors.raised,
  valid: colors.mint,
  warning: colors.amber,
  best: colors.gold,
};

interface CueBannerProps {
  height: number;
  isBestHighlighted: boolean;
}

export function CueBanner({ height, isBestHighlighted }: CueBannerProps): ReactElement {
  const content: CueContent = {
    label: useSessionValue(state => describeCue(state).label),
    text: useSessionValue(state => describeCue(state).text),
    tone: useSessionValue(state => describeCue(state).tone),
  };
  const { label, text, tone } =
    isBestHighlighted && content.tone !== 'warning' ? BEST_CONTENT : content;
  const color = tone === 'neutral' ? colors.text : colors.textOnAccent;
  const textHeight = height - (label ? LABEL_HEIGHT : 0);

  return (
    <ScaleIn
      accessible
      initialScale={0.95}
      trigger={tone}
      style={[styles.banner, { backgroundColor: BACKGROUND_COLORS[tone], height }]}
    >
      {tone === 'best' && <TrophyIcon color={color} size={height / 2} strokeWidth={2.4} />}
      <View style={styles.text}>
        {label !== '' && (
          <AppText
            variant="button"
            color={color}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        <FittedText
          variant="cue"
          color={color}
          align="center"
          maxFontSize={Math.min(MAX_FONT_SIZE, textHeight * 0.72)}
        >
          {text}
        </FittedText>
      </View>
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.sheet,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
  label: { marginBottom: -spacing.xs },
});
