import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { List, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { buildDataExport } from '@/domain/buildDataExport';
import { formatCount } from '@/domain/formatting';
import { useAppContext, useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function DataControls(): ReactElement {
  const { store, services } = useAppContext();
  const pendingCompletionCount = useAppStore((state) => state.pendingCompletionCount);
  const download = useAsyncAction();
  const deletion = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function downloadData(): Promise<void> {
    const { listAllRecords, today } = store.getState();
    const json = buildDataExport(listAllRecords(), services.getNow());
    return services.sharing.shareJson(json, `Daylark data ${today}.json`);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    void deletion.run(store.getState().deleteLocalData);
  }

  return (
    <>
      <List>
        <ListRow
          icon="download"
          title="Download my data"
          isBusy={download.isPending}
          onPress={() => download.run(downloadData)}
        />
        <ListRow
          icon="trash"
          title="Delete all my data"
          isDestructive
          isBusy={deletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </List>
      {download.hasFailed && (
        <Notice
          tone="error"
          message="The file could not be made. Nothing was lost. Check that your phone has free space, then try again."
        />
      )}
      {deletion.hasFailed && (
        <Notice tone="error" message="Not everything could be deleted. Please try again." />
      )}
      {isConfirming && (
        <Dialog
          title="Delete all your data?"
          message="This removes every adventure, note and setting from this phone, and signs you out. It cannot be undone. An account’s backup and a subscription both remain."
          cancelLabel="Keep my data"
          onCancel={() => setIsConfirming(false)}
        >
          {pendingCompletionCount > 0 && (
            <Notice
              tone="warning"
              message={`Not in any backup: ${formatCount(pendingCompletionCount, 'adventure')}.`}
            />
          )}
          <Button label="Delete everything" variant="danger" onPress={confirmDeletion} />
        </Dialog>
      )}
    </>
  );
}
