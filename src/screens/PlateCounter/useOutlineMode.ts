import { useState } from 'react';

import type { PlateReading } from '@/domain/plate/plate';

type OutlineMode = {
  isAdjusting: boolean;
  /** True from the first choice of a sector until the next mark or adjustment. */
  isOffered: boolean;
  startAdjusting: () => void;
  stopAdjusting: () => void;
};

type Offer =
  | { status: 'pending' | 'finished' }
  | { status: 'shown'; initialMarkCount: number };

export const useOutlineMode = ({
  sector,
  marks,
  countMethod,
}: PlateReading): OutlineMode => {
  const [isAdjusting, setIsAdjusting] = useState(false);
  const isCountedBySector = sector > 1 && marks.length > 0;
  const [offer, setOffer] = useState<Offer>({
    status: isCountedBySector ? 'finished' : 'pending',
  });

  if (offer.status === 'pending' && sector > 1) {
    setOffer({ status: 'shown', initialMarkCount: marks.length });
  }
  if (offer.status === 'shown' && offer.initialMarkCount !== marks.length) {
    setOffer({ status: 'finished' });
  }

  return {
    isAdjusting,
    isOffered:
      offer.status === 'shown' && sector > 1 && countMethod === 'marked',
    startAdjusting: () => {
      setIsAdjusting(true);
      setOffer({ status: 'finished' });
    },
    stopAdjusting: () => setIsAdjusting(false),
  };
};
