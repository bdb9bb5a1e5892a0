import { useState } from 'react';

import type { ColonyMark, PlateReading } from '@/domain/plate/plate';

type OutlineMode = {
  isAdjusting: boolean;
  /** True from the first choice of a sector until the next mark or adjustment. */
  isOffered: boolean;
  startAdjusting: () => void;
  stopAdjusting: () => void;
};

/** While the offer shows, it holds the marks that existed when it appeared. */
type Offer = 'pending' | ColonyMark[] | 'finished';

export const useOutlineMode = ({
  sector,
  marks,
}: PlateReading): OutlineMode => {
  const [isAdjusting, setIsAdjusting] = useState(false);
  const wasCountedBySector = sector > 1 && marks.length > 0;
  const [offer, setOffer] = useState<Offer>(
    wasCountedBySector ? 'finished' : 'pending',
  );

  if (offer === 'pending' && sector > 1) {
    setOffer(marks);
  }

  return {
    isAdjusting,
    isOffered: offer === marks && sector > 1,
    startAdjusting: () => {
      setIsAdjusting(true);
      setOffer('finished');
    },
    stopAdjusting: () => setIsAdjusting(false),
  };
};
