import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { describePowerOfTen, formatPowerOfTen } from '@/domain/notation';
import type { PlateDraft } from '@/domain/plate/plate';
import type { Dilution, Sample } from '@/domain/sample/sample';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectDrafts } from '@/store/selectors';
import type { Theme } from '@/theme/theme';
import { sumValues } from '@/utils/math';

import { Bracket } from './Bracket';
import { PlateCell, type ThumbnailPosition } from './PlateCell';

/** Used until a row has been measured. */
const DEFAULT_ROW_HEIGHT_DP = 75;

type DilutionTableProps = {
  sample: Sample;
  keypadEntry: PlateDraft | null;
  onPlatePress: (plateId: string) => void;
  /** Receives the centre of the keypad's row, in dp from the top of the table. */
  onCurrentRowMove: (centerY: number) => void;
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    table: { gap: 0, padding: 0, overflow: 'hidden' },
    row: {
      gap: spacing.xs,
      padding: 10,
      paddingLeft: 26,
      borderColor: colors.hairline,
    },
    inlineRow: { flexDirection: 'row', alignItems: 'center' },
    laterRow: { borderTopWidth: 1 },
    keptRow: { backgroundColor: colors.accentTint },
    cells: { flexDirection: 'row', gap: 6 },
    inlineCells: { flex: 1 },
  });

export const DilutionTable = ({
  sample,
  keypadEntry,
  onPlatePress,
  onCurrentRowMove,
}: DilutionTableProps): ReactNode => {
  const { dilutions, result } = sample;
  const styles = useStyles(createStyles);
  const { isNarrow, isStacked, fontScale } = useBreakpoints();
  const drafts = useAppSelector(selectDrafts);
  const handlePlatePress = useLatestCallback(onPlatePress);
  const [rowHeights, setRowHeights] = useState<Record<string, number>>({});

  const getRowTop = (index: number): number =>
    sumValues(
      dilutions
        .slice(0, index)
        .map(({ id }) => rowHeights[id] ?? DEFAULT_ROW_HEIGHT_DP),
    );

  const currentIndex = dilutions.findIndex(({ plates }) =>
    plates.some(({ id }) => id === keypadEntry?.plateId),
  );
  const currentCenterY =
    currentIndex < 0
      ? null
      : (getRowTop(currentIndex) + getRowTop(currentIndex + 1)) / 2;
  const reportCurrentRow = useEffectEvent(onCurrentRowMove);
  useEffect(() => {
    if (currentCenterY !== null) {
      reportCurrentRow(currentCenterY);
    }
  }, [currentCenterY]);

  const getThumbnailPosition = ({ plates }: Dilution): ThumbnailPosition => {
    if (keypadEntry) {
      return 'hidden';
    }
    return plates.length > (isNarrow ? 1 : 2) ? 'above' : 'beside';
  };

  const renderRow = (dilution: Dilution, index: number): ReactNode => {
    const { id, exponent, plates } = dilution;
    const verdict = result?.verdicts[index];
    return (
      <View
        key={id}
        onLayout={({ nativeEvent: { layout } }) =>
          setRowHeights(heights => ({ ...heights, [id]: layout.height }))
        }
        style={[
          styles.row,
          !isStacked && styles.inlineRow,
          index > 0 && styles.laterRow,
          verdict?.isKept && styles.keptRow,
        ]}
      >
        <View
          accessible
          aria-label={`${describePowerOfTen(exponent)} ${verdict?.label ?? ''}`}
          style={{ width: 74 * fontScale }}
        >
          <AppText
            variant="heading"
            color={verdict?.isKept ? 'accent' : 'text'}
          >
            {formatPowerOfTen(exponent)}
          </AppText>
          {verdict && (
            <AppText
              variant="caption"
              color={verdict.isKept ? 'accent' : 'textTertiary'}
            >
              {verdict.label}
            </AppText>
          )}
        </View>
        <View style={[styles.cells, !isStacked && styles.inlineCells]}>
          {plates.map((plate, plateIndex) => (
            <PlateCell
              key={plate.id}
              plateId={plate.id}
              exponent={exponent}
              plateIndex={plateIndex}
              reading={
                plate.id === keypadEntry?.plateId ? keypadEntry.reading : plate
              }
              draft={drafts[plate.id]?.reading}
              thumbnailPosition={getThumbnailPosition(dilution)}
              isCurrent={plate.id === keypadEntry?.plateId}
              isExcluded={sample.status === 'reported' && !verdict?.isKept}
              onPress={handlePlatePress}
            />
          ))}
        </View>
      </View>
    );
  };

  const kept = dilutions.filter(({ id }) =>
    result?.keptDilutionIds.includes(id),
  );
  const keptIndices = kept.map(dilution => dilutions.indexOf(dilution));
  return (
    <Card style={styles.table}>
      {dilutions.map(renderRow)}
      {kept.length > 0 && (
        <Bracket
          top={getRowTop(Math.min(...keptIndices))}
          bottom={getRowTop(Math.max(...keptIndices) + 1)}
          label={`Kept: ${kept.map(({ exponent }) => describePowerOfTen(exponent)).join(' and ')}`}
        />
      )}
    </Card>
  );
};
