import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PDF_PAGE, type FileService } from '../files';
import { loadPrintFonts } from './print-fonts';

const OUTPUT_DIRECTORY_NAME = 'SharedFiles';
const PICKED_FILE_NAME = 'picked-file';

// expo-print and expo-document-picker leave a file in their own directory when a call is interrupted.
const CACHE_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

let deletionCount = 0;

function getOutputFile(fileName: string): File {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** A shared file outlives the share sheet, because an Android receiver may read it later. */
export const deviceFiles: FileService = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = getOutputFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const initialDeletionCount = deletionCount;
    const { width, height, margin } = PDF_PAGE;
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads `margins`; Android reads the HTML's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android otherwise scales the text by the phone's font size setting.
      textZoom: 100,
    });
    const printedFile = new File(uri);
    // iOS writes the PDF when rendering ends, which can be after deleteAllFiles.
    if (deletionCount !== initialDeletionCount) {
      if (printedFile.exists) printedFile.delete();
      return;
    }

    const file = getOutputFile(fileName);
    await printedFile.move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  loadPrintFontUrls: () =>
    loadPrintFonts(async (uri) => `data:font/ttf;base64,${await new File(uri).base64()}`),

  async pickFile() {
    // No type filter, because messaging apps change a file's MIME type. iOS always copies the file
    // to its temporary directory, and would leave that copy behind when asked for a second one.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    const file = getOutputFile(PICKED_FILE_NAME);
    await new File(asset.uri).move(file, { overwrite: true });
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteAllFiles() {
    deletionCount += 1;
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
