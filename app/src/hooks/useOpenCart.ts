import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens the cart, going back to it if it is already in the stack. It does
 * nothing once the shopper has left the calling screen.
 */
export function useOpenCart(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.navigate('Cart', undefined, { pop: true });
  };
}
