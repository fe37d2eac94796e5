import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createSharingService } from './createSharingService';

// expo-file-system runs on the in-memory file system that jest-expo provides.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const sharing = createSharingService();
const view = {} as View;

function createPrintedPdf(): File {
  const directory = new Directory(Paths.cache, 'Print');
  directory.create({ idempotent: true });
  const file = new File(directory, '5f0c.pdf');
  file.write('PDF bytes');
  return file;
}

async function readSharedFile() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  const file = new File(uri);
  return { name: file.name, content: await file.text(), ...options };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printAsync).mockReset();
  Paths.cache.list().forEach((entry) => entry.delete());
  jest.mocked(captureRef).mockResolvedValue(btoa('PNG bytes'));
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async () => ({ uri: createPrintedPdf().uri, numberOfPages: 1 }));
});

it('resolves when the user dismisses a text share', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(sharing.shareText('Join me?')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Join me?' });
});

it('shares a view as a named PNG', async () => {
  await sharing.shareViewAsImage(view, 'My week.png');

  expect(await readSharedFile()).toEqual({
    name: 'My week.png',
    content: 'PNG bytes',
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

it('shares HTML as a named PDF', async () => {
  await sharing.shareHtmlAsPdf('<p>Tea</p>', 'Journal.pdf');

  expect(await readSharedFile()).toEqual({
    name: 'Journal.pdf',
    content: 'PDF bytes',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('shares JSON with its text unchanged', async () => {
  await sharing.shareJson('{"note":"Zoë 🌷"}', 'Data.json');

  expect(await readSharedFile()).toEqual({
    name: 'Data.json',
    content: '{"note":"Zoë 🌷"}',
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('replaces an earlier file of the same name', async () => {
  await sharing.shareJson('earlier', 'Journal.pdf');

  await sharing.shareHtmlAsPdf('<p>Tea</p>', 'Journal.pdf');

  expect(await readSharedFile()).toMatchObject({ content: 'PDF bytes' });
});

it('replaces path separators in a file name', async () => {
  await sharing.shareJson('{}', 'Data 14/01/2027.json');

  expect(await readSharedFile()).toMatchObject({ name: 'Data 14-01-2027.json' });
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing failed'));

  await expect(sharing.shareJson('{}', 'Data.json')).rejects.toThrow('Sharing failed');
});

it('prints on the paper of the phone’s region', async () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ locale: 'en-GB' } as Intl.ResolvedDateTimeFormatOptions);

  await sharing.printHtml('<p>Tea</p>');

  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Tea</p>', width: 595, height: 842 }),
  );
});

it('resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(sharing.printHtml('<p>Tea</p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('Printing failed'));

  await expect(sharing.printHtml('<p>Tea</p>')).rejects.toThrow('Printing failed');
});

it('removes every shared file, and a PDF that was never moved', async () => {
  await sharing.shareViewAsImage(view, 'My week.png');
  await sharing.shareHtmlAsPdf('<p>Tea</p>', 'Journal.pdf');
  await sharing.shareJson('{}', 'Data.json');
  createPrintedPdf();

  await sharing.removeTemporaryFiles();

  expect(Paths.cache.list()).toEqual([]);
});

it('leaves other cached files when nothing was shared', async () => {
  new File(Paths.cache, 'font.ttf').write('Font bytes');

  await sharing.removeTemporaryFiles();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});
