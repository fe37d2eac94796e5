import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface Props {
  url: string;
  isVideo: boolean;
}

export function HowToLink({ url, isVideo }: Props): ReactElement {
  const { browser } = useServices();
  const isOnline = useAppStore((state) => state.isOnline);
  const opening = useAsyncAction();
  const [wasTappedOffline, setWasTappedOffline] = useState(false);

  function openLink(): void {
    setWasTappedOffline(!isOnline);
    if (isOnline) void opening.run(() => browser.openUrl(url));
  }

  return (
    <Column gap="xs">
      <Button
        label={isVideo ? 'Watch how-to' : 'Read how-to'}
        icon={isVideo ? 'play-circle-outline' : 'reader-outline'}
        variant="secondary"
        onPress={openLink}
      />
      {isOnline ? (
        <AppText variant="secondary" isCentered>
          From {new URL(url).hostname.replace(/^www\./, '')}
        </AppText>
      ) : (
        <Notice
          icon="cloud-offline"
          title="Needs internet"
          message="The steps above are all you need. The link will work when you are back online."
          isAlert={wasTappedOffline}
        />
      )}
      {opening.hasFailed && (
        <Notice
          tone="error"
          message="The link could not be opened. Check that your phone has a web browser, then try again."
        />
      )}
    </Column>
  );
}
