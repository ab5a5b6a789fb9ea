import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface LeaveGuard {
  /** True from a blocked attempt to go back until `confirmLeave` or `cancelLeave`. */
  isConfirming: boolean;
  /** Goes back without confirmation. */
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Dispatches `action` without confirmation. */
  leaveScreen: (action: NavigationAction) => void;
}

/** Blocks buttons, gestures and the Android back button from closing a screen with unsaved input. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [approvedAction, setApprovedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput && !approvedAction, () => setIsConfirming(true));

  // The action is dispatched after the commit that removes the guard and the confirmation sheet.
  useEffect(() => {
    if (approvedAction) {
      navigation.dispatch(approvedAction);
    }
  }, [approvedAction, navigation]);

  function leaveScreen(action: NavigationAction): void {
    setIsConfirming(false);
    setApprovedAction(previous => previous ?? action);
  }

  return {
    isConfirming,
    confirmLeave: () => leaveScreen(CommonActions.goBack()),
    cancelLeave: () => setIsConfirming(false),
    leaveScreen,
  };
}
