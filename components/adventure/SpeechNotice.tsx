import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { Notice } from '@/components/ui/Notice';
import type { ReadAloud } from '@/hooks/useReadAloud';

/** Explains why Read aloud is silent. iOS reports no error when silent mode mutes it. */
export function SpeechNotice({ readAloud }: { readAloud: ReadAloud }): ReactElement | null {
  if (readAloud.hasFailed) {
    return (
      <Notice
        tone="error"
        message="Your phone could not read aloud. Check that it has a voice set up in its settings, then try again."
      />
    );
  }
  if (Platform.OS !== 'ios' || readAloud.utteranceIndex === null) return null;
  return (
    <IconLabel icon="volume-mute-outline" label="No sound? Check silent mode and the volume." />
  );
}
