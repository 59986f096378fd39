import { getDocumentAsync } from 'expo-document-picker';
import { loadPrintFonts } from '../../../apps/mobile/src/services/device/print-fonts';
import type { FileService } from '../../../apps/mobile/src/services/files';

const PRINT_FRAME_ID = 'print-frame';

/** A text file is downloaded, and a PDF opens in the browser's print dialog. */
export const browserFiles: FileService = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async sharePdf({ fileName, html }) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, srcdoc: html });
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },

  loadPrintFontUrls: () => loadPrintFonts(async (uri) => new URL(uri, location.href).href),

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (file === undefined) return null;
    return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
  },

  deleteAllFiles: async () => removePrintFrame(),
};

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}
