import { reportSaveFailure } from '@/components/ui/showToast';
import type { Settings } from '@/domain/records';
import { useAppStore } from '@/hooks/useAppStore';
import type { SettingsChanges } from '@/store/slices/settingsSlice';

/** Returns a setting and its setter, which tells the user if the write fails. */
export function useSetting<Name extends keyof SettingsChanges>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => Promise<void>] {
  const value = useAppStore((state) => state.settings[name]);
  const updateSettings = useAppStore((state) => state.updateSettings);
  return [value, (nextValue) => reportSaveFailure(updateSettings({ [name]: nextValue }))];
}
