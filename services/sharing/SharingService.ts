import type { View } from 'react-native';

/** Every method resolves if the user cancels, and rejects only on a failure. */
export interface SharingService {
  shareText(message: string): Promise<void>;
  shareViewAsImage(view: View, fileName: string): Promise<void>;
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
  shareJson(json: string, fileName: string): Promise<void>;
  printHtml(html: string): Promise<void>;
  /** Deletes every file that the other methods left on the phone. */
  removeTemporaryFiles(): Promise<void>;
}
