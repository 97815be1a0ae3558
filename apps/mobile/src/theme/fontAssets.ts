// The package's root module would add all 18 Inter files to the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...Ionicons.font,
};
