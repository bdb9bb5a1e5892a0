import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { JustifiedRow } from '@/components/layout';
import type { Limits } from '@/domain/limits';
import {
  getPlateFlag,
  getScaledCount,
  type PlateReading,
} from '@/domain/plate/plate';
import { describePlateCount } from '@/domain/plate/plateText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBreakpoints } from '@/hooks/useBreakpoints';

type CountReadoutProps = { reading: PlateReading; limits: Limits };

const styles = StyleSheet.create({
  row: { minHeight: 42, alignContent: 'center' },
  // On iOS, the first span's line height applies to the whole line.
  inline: { lineHeight: 34 },
});

const RangeChip = ({
  count,
  limits,
}: {
  count: number;
  limits: Limits;
}): ReactNode => {
  // A chip that wrapped would resize the photo in the middle of a count.
  const { isNarrow, isStacked } = useBreakpoints();
  if (isStacked) {
    return null;
  }
  if (count > limits.upper) {
    return <Chip label={isNarrow ? 'Over' : 'Over range'} tone="warning" />;
  }
  return count < limits.lower ? (
    <Chip label={isNarrow ? 'Below' : 'Below range'} tone="neutral" />
  ) : (
    <Chip label="In range" tone="accent" />
  );
};

/** "raw 42 × 4 = 168" */
export const CountReadout = ({
  reading,
  limits,
}: CountReadoutProps): ReactNode => {
  const flag = getPlateFlag(reading);
  const count = getScaledCount(reading);
  useAnnouncement(describePlateCount(reading));
  return (
    <JustifiedRow accessible style={styles.row}>
      {count === null ? (
        <AppText variant="heading" color={flag ? 'warning' : 'textSecondary'}>
          {!flag && reading.countMethod === 'marked'
            ? 'Tap each colony'
            : describePlateCount(reading)}
        </AppText>
      ) : (
        <>
          <AppText variant="title" isTabular>
            <AppText
              variant="figure"
              color="textSecondary"
              style={styles.inline}
            >
              raw{' '}
              <AppText variant="figure" style={styles.inline}>
                {reading.rawCount}
              </AppText>{' '}
              × {reading.sector} ={' '}
            </AppText>
            {count}
          </AppText>
          <RangeChip count={count} limits={limits} />
        </>
      )}
    </JustifiedRow>
  );
};
