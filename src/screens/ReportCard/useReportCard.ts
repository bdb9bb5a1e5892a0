import { useEffect, useMemo, useState } from 'react';

import {
  buildReportContent,
  describeReport,
} from '@/domain/export/reportContent';
import type { Sample } from '@/domain/sample/sample';
import { loadDrawingFonts } from '@/drawing/fonts';
import type { EncodedImage } from '@/drawing/offscreen';
import { renderReportCard } from '@/drawing/report/reportCard';
import { useDialog } from '@/hooks/useDialog';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/hooks/useServices';
import {
  createCardFile,
  createPlateFiles,
} from '@/services/export/reportFiles';
import { yieldToEventLoop } from '@/utils/async';
import { formatQuantity } from '@/utils/text';

type CardState =
  { status: 'drawing' | 'failed' } | { status: 'ready'; image: EncodedImage };

type ReportCardState = {
  card: CardState;
  description: string;
  isSharing: boolean;
  hasShareFailed: boolean;
  redrawCard: () => void;
  shareCard: (includesPhotos: boolean) => void;
};

export const useReportCard = (sample: Sample): ReportCardState => {
  const { fileStore, shareSheet } = useServices();
  const showDialog = useDialog();
  const { isRunning, runTask } = useExclusiveTask();
  const content = useMemo(() => buildReportContent(sample), [sample]);
  const [card, setCard] = useState<CardState>({ status: 'drawing' });
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  useEffect(() => {
    // Encoding blocks the thread, so the screen renders first.
    yieldToEventLoop()
      .then(loadDrawingFonts)
      .then(fonts =>
        setCard({ status: 'ready', image: renderReportCard(content, fonts) }),
      )
      .catch(() => setCard({ status: 'failed' }));
  }, [content, attemptCount]);

  const confirmMissingPhotos = (
    missingCount: number,
  ): Promise<boolean | undefined> =>
    showDialog({
      title: `${formatQuantity(missingCount, 'photo is', 'photos are')} missing`,
      message: 'The report card and any other photos can still be shared.',
      actions: [{ label: 'Share the rest', value: true }],
    });

  const shareFiles = async (
    image: EncodedImage,
    includesPhotos: boolean,
  ): Promise<void> => {
    const { files, missingCount } = includesPhotos
      ? await createPlateFiles(sample, fileStore)
      : { files: [], missingCount: 0 };
    if (missingCount === 0 || (await confirmMissingPhotos(missingCount))) {
      await shareSheet.shareFiles([createCardFile(sample, image), ...files]);
    }
  };

  return {
    card,
    description: describeReport(content),
    isSharing: isRunning,
    hasShareFailed,
    redrawCard: () => setAttemptCount(attemptCount + 1),
    shareCard: includesPhotos => {
      if (card.status === 'ready') {
        setHasShareFailed(false);
        runTask(() =>
          shareFiles(card.image, includesPhotos).catch(() =>
            setHasShareFailed(true),
          ),
        );
      }
    },
  };
};
