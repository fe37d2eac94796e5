import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { App } from '@/app/App';

import type { DevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';
import { subscribeToPanelShortcut } from './panel/subscribeToPanelShortcut';

export function DevApp({ store, services, settings }: DevEnvironment): ReactElement {
  const fontScale = useStore(settings, (state) => state.fontScale);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => subscribeToPanelShortcut(() => setIsPanelOpen(true)), []);

  function closePanel(): void {
    setIsPanelOpen(false);
    // The app notices a new date, permission or entitlement when it returns to the foreground.
    void store.getState().resume();
  }

  return (
    <>
      <App store={store} services={services} fontScale={fontScale ?? undefined} />
      {isPanelOpen && <DevPanel services={services} settings={settings} onClose={closePanel} />}
    </>
  );
}
