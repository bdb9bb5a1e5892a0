import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Card } from '@/components/Card';
import { describePowerOfTen } from '@/domain/notation';
import type { PlateDraft } from '@/domain/plate/plate';
import type { Sample } from '@/domain/sample/sample';
import { sumValues } from '@/utils/math';

import { Bracket } from './Bracket';
import { DilutionRow } from './DilutionRow';

/** Used until a row has been measured. */
const DEFAULT_ROW_HEIGHT_DP = 75;

type DilutionTableProps = {
  sample: Sample;
  keypadEntry: PlateDraft | null;
  onPlatePress: (plateId: string) => void;
  /** Receives the centre of the keypad's row, in dp from the top of the table. */
  onCurrentRowMove: (centerY: number) => void;
};

const styles = StyleSheet.create({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
});

export const DilutionTable = ({
  sample,
  keypadEntry,
  onPlatePress,
  onCurrentRowMove,
}: DilutionTableProps): ReactNode => {
  const { dilutions, result } = sample;
  const handlePlatePress = useLatestCallback(onPlatePress);
  const [rowHeights, setRowHeights] = useState<Record<string, number>>({});

  const getRowTop = (index: number): number =>
    sumValues(
      dilutions
        .slice(0, index)
        .map(({ id }) => rowHeights[id] ?? DEFAULT_ROW_HEIGHT_DP),
    );

  const current = dilutions.find(({ plates }) =>
    plates.some(({ id }) => id === keypadEntry?.plateId),
  );
  const currentCenterY =
    current && (getRowTop(current.order) + getRowTop(current.order + 1)) / 2;
  useEffect(() => {
    if (currentCenterY !== undefined) {
      onCurrentRowMove(currentCenterY);
    }
  }, [currentCenterY, onCurrentRowMove]);

  const kept = dilutions.filter(({ id }) =>
    result?.keptDilutionIds.includes(id),
  );
  const keptIndices = kept.map(({ order }) => order);

  return (
    <Card style={styles.table}>
      {dilutions.map((dilution, index) => (
        <View
          key={dilution.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setRowHeights(heights => ({
              ...heights,
              [dilution.id]: layout.height,
            }))
          }
        >
          <DilutionRow
            dilution={dilution}
            decision={result?.decisions[index]}
            isExcluded={kept.length > 0 && !kept.includes(dilution)}
            keypadEntry={keypadEntry}
            onPlatePress={handlePlatePress}
          />
        </View>
      ))}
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
