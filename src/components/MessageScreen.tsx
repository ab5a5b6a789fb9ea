import type { ReactElement, ReactNode } from 'react';

import { ActionBar } from './ActionBar';
import { Button, type ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { CloseIcon, type IconComponent } from './icons';
import { IconTile } from './IconTile';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { TopBar } from './TopBar';
import { useWindowClass } from './useWindowClass';

interface MessageScreenProps {
  icon: IconComponent;
  color: string;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
  onClose?: () => void;
  children?: ReactNode;
}

/** A full screen that explains a condition and offers the next step. */
export function MessageScreen({
  icon: Icon,
  color,
  title,
  message,
  primaryAction,
  secondaryAction,
  onClose,
  children,
}: MessageScreenProps): ReactElement {
  const { isCompact, isLandscape } = useWindowClass();
  const tileSize = isCompact ? 64 : 96;
  const illustration = (
    <IconTile color={color} size={tileSize}>
      <Icon color={color} size={tileSize / 2} strokeWidth={1.8} />
    </IconTile>
  );
  return (
    <Screen glowColor={color}>
      {onClose && (
        <TopBar leading={<IconButton icon={CloseIcon} label="Close" onPress={onClose} />} />
      )}
      <ScrollContent>
        <EmptyState illustration={!isLandscape && illustration} title={title} message={message}>
          {children}
        </EmptyState>
      </ScrollContent>
      <ActionBar>
        <Button {...primaryAction} />
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </ActionBar>
    </Screen>
  );
}
