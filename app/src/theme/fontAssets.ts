import Ionicons from '@expo/vector-icons/Ionicons';
import regularFont from '../../assets/fonts/Geologica_400Regular.ttf';
import mediumFont from '../../assets/fonts/Geologica_500Medium.ttf';
import semiboldFont from '../../assets/fonts/Geologica_600SemiBold.ttf';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: regularFont,
  [fontFamilies.medium]: mediumFont,
  [fontFamilies.semibold]: semiboldFont,
  ...Ionicons.font,
};
