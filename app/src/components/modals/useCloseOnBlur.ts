import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A native modal would cover the screen that opens next, such as sign-in after a 401. */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
}
