import monoRegular from '@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf';
import monoSemibold from '@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf';
import arabicRegular from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import arabicSemibold from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf';
import arabicBold from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf';
import { fontFamilies } from '@miqdar/design-tokens';
import latinRegular from '../../assets/fonts/inter-latin-400.ttf';
import latinSemibold from '../../assets/fonts/inter-latin-600.ttf';
import latinBold from '../../assets/fonts/inter-latin-700.ttf';

export const FONT_ASSETS: Record<string, number> = {
  [fontFamilies.arabic.regular]: arabicRegular,
  [fontFamilies.arabic.semibold]: arabicSemibold,
  [fontFamilies.arabic.bold]: arabicBold,
  [fontFamilies.latin.regular]: latinRegular,
  [fontFamilies.latin.semibold]: latinSemibold,
  [fontFamilies.latin.bold]: latinBold,
  [fontFamilies.mono.regular]: monoRegular,
  [fontFamilies.mono.semibold]: monoSemibold,
};
