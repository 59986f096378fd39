import { beforeEach, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintResult } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from './files';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'log.csv', mimeType: 'text/csv', text: 'a,b' };
const PDF_DOCUMENT = { fileName: 'report.pdf', html: '<p>Report</p>' };

function writeCacheFile(path: string, text: string): string {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
}

async function printFakePdf(): Promise<FilePrintResult> {
  return { uri: writeCacheFile('Print/1.pdf', '%PDF'), numberOfPages: 1 };
}

function setPickedFile(text: string): void {
  const asset = {
    uri: writeCacheFile('Inbox/backup.json', text),
    name: 'backup.json',
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

function listFiles(directory = Paths.cache): File[] {
  return directory.list().flatMap((item) => (item instanceof Directory ? listFiles(item) : [item]));
}

beforeEach(async () => {
  await deviceFiles.deleteAllFiles();
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(printFakePdf);
});

test('shares a PDF under its file name', async () => {
  await deviceFiles.sharePdf(PDF_DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

test('replaces an earlier text file of the same name', async () => {
  await deviceFiles.shareTextFile(CSV_FILE);
  await deviceFiles.shareTextFile({ ...CSV_FILE, text: 'c' });

  expect(listFiles().map((file) => file.textSync())).toEqual(['c']);
});

test('gives the size and the text of a picked file', async () => {
  setPickedFile('{}');

  const file = await deviceFiles.pickFile();

  expect(file).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
  expect(await file?.readText()).toBe('{}');
});

test('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('deleteAllFiles leaves no shared, printed or picked file', async () => {
  setPickedFile('{}');
  await deviceFiles.pickFile();
  await deviceFiles.shareTextFile(CSV_FILE);
  await deviceFiles.sharePdf(PDF_DOCUMENT);
  expect(listFiles()).toHaveLength(3);

  await deviceFiles.deleteAllFiles();

  expect(listFiles()).toEqual([]);
});

test('deletes a PDF that finishes printing after deleteAllFiles', async () => {
  jest
    .mocked(printToFileAsync)
    .mockImplementation(() => deviceFiles.deleteAllFiles().then(printFakePdf));

  await deviceFiles.sharePdf(PDF_DOCUMENT);

  expect(listFiles()).toEqual([]);
});
