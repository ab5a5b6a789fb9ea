import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon } from '../../components/icons';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { TopBar } from '../../components/TopBar';
import { ValueRow } from '../../components/ValueRow';
import { colors, spacing } from '../../theme';
import type { StackScreenProps } from '../../types';
import { CREDIT_GROUPS } from './credits';

export function CreditsScreen({ navigation }: StackScreenProps<'Credits'>): ReactElement {
  return (
    <Screen>
      <TopBar
        leading={<IconButton icon={ChevronLeftIcon} label="Back" onPress={navigation.goBack} />}
      />
      <ScrollContent>
        <ScreenHeader eyebrow="Built with open source" title="Credits" />
        {CREDIT_GROUPS.map(({ title, projects }) => (
          <Fragment key={title}>
            <AppText
              variant="sectionLabel"
              color={colors.mutedText}
              role="heading"
              style={styles.title}
            >
              {title}
            </AppText>
            <ListCard>
              {projects.map(({ name, license }) => (
                <ValueRow key={name} label={name} value={license} />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
