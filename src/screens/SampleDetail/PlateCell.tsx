import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { PlateThumbnail } from '@/components/PlateThumbnail';
import { Touchable } from '@/components/Touchable';
import { describePlateName, type PlatePosition } from '@/domain/notation';
import {
  getPlateFlag,
  isPlateComplete,
  type PlateReading,
} from '@/domain/plate/plate';
import {
  describePlateCount,
  formatCellCount,
  formatSectorNote,
} from '@/domain/plate/plateText';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

/** Where the thumbnail goes, relative to the count. */
export type ThumbnailPosition = 'beside' | 'above' | 'hidden';

type PlateCellProps = PlatePosition & {
  plateId: string;
  reading: PlateReading;
  draft?: PlateReading;
  thumbnailPosition: ThumbnailPosition;
  /** The keypad is typing into this cell. */
  isCurrent: boolean;
  isExcluded: boolean;
  onPress: (plateId: string) => void;
};

const createStyles = ({ colors, radius, size, spacing }: Theme) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: size.touchTarget,
      borderRadius: radius.cell,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.inset,
    },
    beside: { flexDirection: 'row', paddingVertical: 6, paddingLeft: 6 },
    above: { gap: spacing.xs, paddingVertical: 6 },
    hidden: { flexDirection: 'row' },
    current: {
      borderColor: colors.accent,
      boxShadow: `0 0 0 1.5px ${colors.accent}`,
    },
    value: { alignItems: 'center', justifyContent: 'center', minHeight: 24 },
    fill: { flexGrow: 1, flexShrink: 1 },
    note: { paddingHorizontal: 3 },
    caret: {
      width: 2,
      height: 24,
      marginLeft: 2,
      backgroundColor: colors.accent,
    },
  });

export const PlateCell = memo(
  ({
    plateId,
    reading,
    draft,
    thumbnailPosition,
    isCurrent,
    isExcluded,
    onPress,
    ...position
  }: PlateCellProps): ReactNode => {
    const styles = useStyles(createStyles);
    const hasThumbnail = thumbnailPosition !== 'hidden';
    const isInProgress = draft !== undefined && !isCurrent;
    const note = isInProgress ? 'In progress' : formatSectorNote(reading);

    const renderCount = (): ReactNode => {
      if (getPlateFlag(reading)) {
        return <Chip label={formatCellCount(reading)} tone="warning" />;
      }
      if (isPlateComplete(reading)) {
        return (
          <AppText
            variant="figure"
            isTabular
            color={isExcluded ? 'textTertiary' : 'text'}
          >
            {formatCellCount(reading)}
          </AppText>
        );
      }
      if (isCurrent || isInProgress) {
        return null;
      }
      return hasThumbnail ? (
        <AppText variant="label" color="accent">
          Count
        </AppText>
      ) : (
        <AppText color="textTertiary">–</AppText>
      );
    };

    return (
      <Touchable
        aria-label={`${describePlateName(position)}: ${describePlateCount(reading)}${isInProgress ? ', in progress' : ''}`}
        aria-selected={isCurrent}
        onPress={() => onPress(plateId)}
        style={[
          styles.cell,
          styles[thumbnailPosition],
          isCurrent && styles.current,
        ]}
      >
        {hasThumbnail && (
          <PlateThumbnail
            plate={draft?.photoPath ? draft : reading}
            size={40}
          />
        )}
        <View style={[styles.value, hasThumbnail && styles.fill]}>
          {renderCount()}
          {note !== '' && (
            <AppText
              variant="caption"
              align="center"
              color={isInProgress ? 'warning' : 'textTertiary'}
              style={styles.note}
            >
              {note}
            </AppText>
          )}
        </View>
        {isCurrent && <View style={styles.caret} />}
      </Touchable>
    );
  },
);
