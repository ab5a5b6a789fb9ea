import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, type KeyboardAvoidingViewProps } from 'react-native';

/**
 * Pads its content above the keyboard. It is disabled while the keyboard is hidden, since on
 * edge-to-edge Android the hide event leaves a padding as tall as the system bars.
 */
export function KeyboardAvoider(props: KeyboardAvoidingViewProps): ReactElement {
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return <KeyboardAvoidingView behavior="padding" enabled={isKeyboardVisible} {...props} />;
}
