import type { ImageSourcePropType } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  title: string;
  message: string;
  picture?: ImageSourcePropType;
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'app', props: content });
}

/** Awaits a store action, and tells the user if its write failed. */
export async function reportSaveFailure(action: Promise<unknown>): Promise<void> {
  try {
    await action;
  } catch {
    showToast({
      title: 'That was not saved',
      message: 'Nothing was lost. Check that your phone has free space, then try again.',
    });
  }
}
