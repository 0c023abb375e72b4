import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every stack screen and shows the Search tab. */
export function useOpenSearch(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
}
