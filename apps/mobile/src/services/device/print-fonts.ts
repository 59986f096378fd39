import regularFont from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import boldFont from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf';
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
    regular: await loadFont(regularFont),
    bold: await loadFont(boldFont),
  };
}
