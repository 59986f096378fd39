import type {
  FileService,
  PdfDocument,
  PickedFile,
  PrintFontUrls,
  TextFile,
} from '../../apps/mobile/src/services/files';

type NextPickedFile = { text: string; name?: string; sizeBytes?: number };

/** Holds the app's copy of each file until `deleteAllFiles`. */
export class FakeFiles implements FileService {
  textFiles: TextFile[] = [];
  pdfs: PdfDocument[] = [];
  pickedFiles: PickedFile[] = [];
  readCount = 0;
  /** While true, sharing and picking reject, as they do on a full disk. */
  isFailing = false;
  private nextPickedFile: NextPickedFile | null = null;

  /** Sets the file that the user picks next. Without one, the user cancels the picker. */
  setNextPickedFile(file: NextPickedFile): void {
    this.nextPickedFile = file;
  }

  async shareTextFile(file: TextFile): Promise<void> {
    this.throwIfFailing();
    this.textFiles.push(file);
  }

  async sharePdf(document: PdfDocument): Promise<void> {
    this.throwIfFailing();
    this.pdfs.push(document);
  }

  async loadPrintFontUrls(): Promise<PrintFontUrls> {
    return { regular: 'data:font/ttf;base64,', bold: 'data:font/ttf;base64,' };
  }

  async pickFile(): Promise<PickedFile | null> {
    this.throwIfFailing();
    if (this.nextPickedFile === null) return null;

    const { text, name = 'picked.json', sizeBytes = Buffer.byteLength(text) } = this.nextPickedFile;
    const readText = async (): Promise<string> => {
      this.readCount += 1;
      return text;
    };
    const file = { name, sizeBytes, readText };
    this.nextPickedFile = null;
    this.pickedFiles.push(file);
    return file;
  }

  async deleteAllFiles(): Promise<void> {
    this.textFiles = [];
    this.pdfs = [];
    this.pickedFiles = [];
  }

  private throwIfFailing(): void {
    if (this.isFailing) throw new Error('FakeFiles.isFailing is true');
  }
}
