import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface LeaveGuard {
  /** True while a blocked navigation awaits `confirmLeave` or `cancelLeave`. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Dispatches `action` without confirmation. */
  leaveScreen: (action: NavigationAction) => void;
}

/** Blocks buttons, gestures and the Android back button from closing a screen with unsaved input. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [approvedAction, setApprovedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput && !approvedAction, ({ data }) => setBlockedAction(data.action));

  // The action is dispatched after the commit that removes the guard and the confirmation sheet.
  useEffect(() => {
    if (approvedAction) {
      navigation.dispatch(approvedAction);
    }
  }, [approvedAction, navigation]);

  return {
    isConfirming: blockedAction !== null && !approvedAction,
    confirmLeave: () => setApprovedAction(blockedAction),
    cancelLeave: () => setBlockedAction(null),
    leaveScreen: action => setApprovedAction(previous => previous ?? action),
  };
}
