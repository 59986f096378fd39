import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Asset } from 'expo-asset';
import type { PrintFontUrls } from '../files';

/** A web view cannot use the fonts that the app has loaded, so each document names them by URL. */
export async function loadPrintFonts(
  createUrl: (assetUri: string) => Promise<string>,
): Promise<PrintFontUrls> {
  async function loadFont(moduleId: number): Promise<string> {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    return createUrl(asset.localUri ?? asset.uri);
  }

  return {
    regular: await loadFont(IBMPlexSansArabic_400Regular),
    bold: await loadFont(IBMPlexSansArabic_700Bold),
  };
}
