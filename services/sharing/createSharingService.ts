import { Directory, File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { getPaperSize } from './paperSize';
import type { SharingService } from './SharingService';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-print writes a PDF, which stays there if the app exits before moving it. */
const PRINT_DIRECTORY_NAME = 'Print';

/** In points. Only iOS reads these; Android takes its margins from the HTML's `@page` rule. */
const PAGE_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function getPrintOptions(html: string): FilePrintOptions {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { html, margins: PAGE_MARGINS, ...getPaperSize(locale) };
}

/** The file outlives the share sheet, because Android apps read it after the sheet closes. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  // A date in the phone's format can contain characters that a file name cannot.
  const file = new File(directory, fileName.replace(/[\\/:*?"<>|]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

export function createSharingService(): SharingService {
  return {
    async shareText(message) {
      await Share.share({ message });
    },

    async shareViewAsImage(view, fileName) {
      // The default result is a file in a directory that `removeTemporaryFiles` cannot reach.
      const base64 = await captureRef(view, { format: 'png', result: 'base64' });
      const file = prepareExportFile(fileName);
      file.write(base64, { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    },

    async shareHtmlAsPdf(html, fileName) {
      const { uri } = await printToFileAsync(getPrintOptions(html));
      const file = prepareExportFile(fileName);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async shareJson(json, fileName) {
      const file = prepareExportFile(fileName);
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async printHtml(html) {
      try {
        await printAsync(getPrintOptions(html));
      } catch (error) {
        if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) throw error;
      }
    },

    async removeTemporaryFiles() {
      for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
