export type ReminderPermission = 'granted' | 'denied';

export interface ReminderService {
  /** Replaces the schedule with one reminder a day at the local `hour`. */
  schedule(hour: number, options: { skipToday: boolean }): Promise<void>;
  cancel(): Promise<void>;
  /** Reads the permission; with `shouldPrompt`, asks for it first if the system still allows. */
  permission(options: { shouldPrompt: boolean }): Promise<ReminderPermission>;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings(): Promise<void>;
  /** Calls `listener` when the user taps a reminder. Returns the unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
}
