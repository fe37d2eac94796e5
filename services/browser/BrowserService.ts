export interface BrowserService {
  /** Opens `url` in the in-app browser. Rejects if the phone has none. */
  openUrl(url: string): Promise<void>;
  /** Opens the app store's subscription page. */
  openSubscriptionManagement(): Promise<void>;
}
