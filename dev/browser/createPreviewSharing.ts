import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '@/services/sharing/SharingService';

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

async function downloadText(text: string, mimeType: string, fileName: string): Promise<void> {
  downloadUrl(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
}

async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

/** Downloads whatever a phone would hand to its share sheet. */
export function createPreviewSharing(): SharingService {
  return {
    shareText: (message) => downloadText(message, 'text/plain', 'message.txt'),

    async shareViewAsImage(view, fileName) {
      downloadUrl(await captureRef(view, { format: 'png', result: 'data-uri' }), fileName);
    },

    // A page cannot write a PDF, so this downloads the document that the PDF is rendered from.
    shareHtmlAsPdf: (html, fileName) => downloadText(html, 'text/html', `${fileName}.html`),
    shareJson: (json, fileName) => downloadText(json, 'application/json', fileName),
    printHtml,
    // Downloads belong to the browser, so nothing is left for the app to remove.
    removeTemporaryFiles: async () => {},
  };
}
