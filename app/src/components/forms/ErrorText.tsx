import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../common/Text';

/** A field's error. It is announced explicitly, because phones do not read out `role="alert"`. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" color="danger">
      {message}
    </Text>
  );
}
