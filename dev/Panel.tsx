import { type ReactNode, useTransition } from 'react';

import type { Services } from '@/services/types';

import { storeDemoSamples } from './demo/demoSamples';
import { type Fault, FAULT_LABELS, isFaultActive, setFault } from './faults';
import { browserStorage } from './services/createBrowserServices';
import { removeAllFiles } from './services/fileStore';

const FAULTS = Object.keys(FAULT_LABELS) as Fault[];

const resetPreview = async (): Promise<void> => {
  await browserStorage.clear();
  await removeAllFiles();
};

export const Panel = ({ services }: { services: Services }): ReactNode => {
  const [isBusy, startTransition] = useTransition();

  const reloadAfter = (task: () => Promise<void>): void =>
    startTransition(async () => {
      FAULTS.forEach(fault => setFault(fault, false));
      await task();
      location.reload();
    });

  return (
    <>
      <h1>Tenfold preview</h1>
      <button
        disabled={isBusy}
        onClick={() => reloadAfter(() => storeDemoSamples(services))}
      >
        {isBusy ? 'Working…' : 'Load demo samples'}
      </button>
      <button disabled={isBusy} onClick={() => reloadAfter(resetPreview)}>
        Reset to a fresh install
      </button>
      {FAULTS.map(fault => (
        <label key={fault}>
          <input
            type="checkbox"
            defaultChecked={isFaultActive(fault)}
            onChange={event => setFault(fault, event.target.checked)}
          />{' '}
          {FAULT_LABELS[fault]}
        </label>
      ))}
    </>
  );
};
