import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ShieldCheckIcon, TrashIcon } from '../../components/icons';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { RetrySnackbar } from '../../components/RetrySnackbar';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { useRetryableWrite } from '../../components/useRetryableWrite';
import { useSettings } from '../../context';
import { colors, spacing } from '../../theme';
import { CAMERA_POSITIONS, STRICTNESS_LEVELS, type TabScreenProps } from '../../types';
import { CAMERA_LABELS, STRICTNESS_DESCRIPTIONS, STRICTNESS_LABELS } from '../../utils/labels';
import { AboutCard } from './AboutCard';
import { DeleteAllSheet } from './DeleteAllSheet';
import { SwitchRow } from './SwitchRow';

const SWITCHES = [
  {
    name: 'sound',
    label: 'Sound cue on rep',
    description: 'Follow a set by ear. Plays over your music',
  },
  { name: 'haptics', label: 'Haptics', description: 'A tick for each counted rep' },
  {
    name: 'restGrace',
    label: 'Rest-day grace',
    description: 'One day off a week keeps your streak',
  },
] as const;

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { settings, updateSettings } = useSettings();
  const { run: changeSettings, retry } = useRetryableWrite(updateSettings);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <TabScreen>
      <ScrollContent>
        <ScreenHeader eyebrow="Fullrep" title="Settings" />
        <Card style={styles.defaults}>
          <AppText variant="bodyStrong">Default strictness</AppText>
          <SegmentedControl
            label="Default strictness"
            options={STRICTNESS_LEVELS}
            optionLabels={STRICTNESS_LABELS}
            value={settings.defaultStrictness}
            onChange={defaultStrictness => changeSettings({ defaultStrictness })}
          />
          <AppText variant="caption" color={colors.mutedText} style={styles.explanation}>
            {STRICTNESS_DESCRIPTIONS[settings.defaultStrictness]}
          </AppText>
          <AppText variant="bodyStrong">Default camera</AppText>
          <SegmentedControl
            label="Default camera"
            options={CAMERA_POSITIONS}
            optionLabels={CAMERA_LABELS}
            value={settings.defaultCamera}
            onChange={defaultCamera => changeSettings({ defaultCamera })}
          />
        </Card>
        <ListCard>
          {SWITCHES.map(({ name, ...text }) => (
            <SwitchRow
              key={name}
              {...text}
              value={settings[name]}
              onChange={value => changeSettings({ [name]: value })}
            />
          ))}
        </ListCard>
        <Notice
          tone="positive"
          icon={ShieldCheckIcon}
          title="Everything stays on this phone"
          message="Your movement is processed on the device. No video is stored and nothing is uploaded."
        />
        <AboutCard onOpenCredits={() => navigation.navigate('Credits')} />
        <Button
          label="Delete all data"
          variant="destructive"
          icon={TrashIcon}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ScrollContent>
      {retry && <RetrySnackbar onRetry={retry} />}
      {isConfirmingDelete && <DeleteAllSheet onClose={() => setIsConfirmingDelete(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  defaults: { gap: spacing.sm, marginTop: spacing.xs },
  explanation: { marginBottom: spacing.xs },
});
