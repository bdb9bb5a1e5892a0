import { useState } from 'react';

import type { SampleSummary } from '@/domain/sample/sample';
import { searchSamples } from '@/domain/sample/search';
import { type DialogRequest, useDialog } from '@/hooks/useDialog';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/hooks/useServices';
import { createCsvFile } from '@/services/export/csvFile';
import type { AppStore } from '@/store/createAppStore';
import { useAppStore } from '@/store/hooks';
import { selectSampleIndex } from '@/store/selectors';
import { getAgeInDays } from '@/utils/dates';
import { formatQuantity } from '@/utils/text';

import type { SampleSearch } from './useSampleSearch';

export type CsvExport = {
  isRequested: boolean;
  /** From 0 to 1 while the file is being built; otherwise null. */
  progress: number | null;
  startExport: () => void;
};

const waitUntilLoadEnds = (store: AppStore): Promise<void> =>
  new Promise(resolve => {
    const checkStatus = (): void => {
      if (store.getState().samples.loadStatus !== 'loading') {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkStatus);
    checkStatus();
  });

const createRangeRequest = (
  samples: SampleSummary[],
  unreadableCount: number,
): DialogRequest<SampleSummary[]> => {
  const nowMs = Date.now();
  const lastWeek = samples.filter(
    ({ createdAt }) => getAgeInDays(createdAt, nowMs) < 7,
  );
  const today = lastWeek.filter(
    ({ createdAt }) => getAgeInDays(createdAt, nowMs) < 1,
  );
  const unreadableText = ` ${formatQuantity(unreadableCount, 'sample')} couldn't be read and will be left out.`;
  return {
    title: 'Export as CSV',
    message: `One row for each listed sample.${unreadableCount > 0 ? unreadableText : ''}`,
    actions: [
      { label: `Today (${today.length})`, value: today },
      { label: `Last 7 days (${lastWeek.length})`, value: lastWeek },
      { label: `All listed (${samples.length})`, value: samples },
    ]
      .filter(({ value }) => value.length > 0)
      .map((action, index) => ({
        ...action,
        variant: index === 0 ? 'primary' : 'secondary',
      })),
  };
};

export const useCsvExport = ({ query, filter }: SampleSearch): CsvExport => {
  const store = useAppStore();
  const { shareSheet } = useServices();
  const showDialog = useDialog();
  const { isRunning, runTask } = useExclusiveTask();
  const [progress, setProgress] = useState<number | null>(null);

  const showFailure = async (message: string): Promise<void> =>
    showDialog({ title: "Couldn't export", message, cancelLabel: 'OK' });

  const exportSamples = async (): Promise<void> => {
    await waitUntilLoadEnds(store);
    const state = store.getState();
    if (state.samples.loadStatus === 'failed') {
      return showFailure('Not every sample has loaded.');
    }
    const sections = searchSamples(selectSampleIndex(state), query, filter);
    const samples = await showDialog(
      createRangeRequest(
        sections.flatMap(section => section.data),
        state.samples.unreadableIds.length,
      ),
    );
    if (!samples) {
      return;
    }
    try {
      const file = await createCsvFile(samples, setProgress).finally(() =>
        setProgress(null),
      );
      await shareSheet.shareFiles([file]);
    } catch {
      await showFailure(
        "The file couldn't be written. Free some storage and try again.",
      );
    }
  };

  return {
    isRequested: isRunning,
    progress,
    startExport: () => runTask(exportSamples),
  };
};
