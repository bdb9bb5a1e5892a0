import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { DilutionDecision } from '@/domain/counting/types';
import { describePowerOfTen, formatPowerOfTen } from '@/domain/notation';
import type { PlateDraft } from '@/domain/plate/plate';
import type { Dilution } from '@/domain/sample/sample';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectDrafts } from '@/store/selectors';
import type { Theme } from '@/theme/theme';

import { PlateCell } from './PlateCell';

type DilutionRowProps = {
  dilution: Dilution;
  decision?: DilutionDecision;
  /** Another dilution gives the result. */
  isExcluded: boolean;
  keypadEntry: PlateDraft | null;
  onPlatePress: (plateId: string) => void;
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      gap: spacing.xs,
      padding: 10,
      paddingLeft: 26,
      borderColor: colors.hairline,
    },
    laterRow: { borderTopWidth: 1 },
    keptRow: { backgroundColor: colors.accentTint },
    line: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
    cells: { flexDirection: 'row', gap: 6 },
    fill: { flex: 1 },
  });

export const DilutionRow = memo(
  ({
    dilution: { exponent, order, plates },
    decision,
    isExcluded,
    keypadEntry,
    onPlatePress,
  }: DilutionRowProps): ReactNode => {
    const styles = useStyles(createStyles);
    const { isNarrow, isStacked, fontScale } = useBreakpoints();
    const drafts = useAppSelector(selectDrafts);
    const isLabelAbove = isStacked || (isNarrow && plates.length > 2);
    const thumbnailPosition =
      plates.length > (isNarrow ? 1 : 2) ? 'above' : 'beside';

    return (
      <View
        style={[
          styles.row,
          !isLabelAbove && styles.line,
          order > 0 && styles.laterRow,
          decision?.isKept && styles.keptRow,
        ]}
      >
        <View
          accessible
          aria-label={`${describePowerOfTen(exponent)} ${decision?.label ?? ''}`}
          style={isLabelAbove ? styles.line : { width: 72 * fontScale }}
        >
          <AppText
            variant="heading"
            color={decision?.isKept ? 'accent' : 'text'}
          >
            {formatPowerOfTen(exponent)}
          </AppText>
          {decision && (
            <AppText
              variant="caption"
              color={decision.isKept ? 'accent' : 'textTertiary'}
            >
              {decision.label}
            </AppText>
          )}
        </View>
        <View style={[styles.cells, !isLabelAbove && styles.fill]}>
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
              thumbnailPosition={keypadEntry ? 'hidden' : thumbnailPosition}
              isCurrent={plate.id === keypadEntry?.plateId}
              isExcluded={isExcluded}
              onPress={onPlatePress}
            />
          ))}
        </View>
      </View>
    );
  },
);
