import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Trash from 'lucide-react-native/icons/trash';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Fill } from '@/components/layout';
import { PlateThumbnail } from '@/components/PlateThumbnail';
import { Touchable } from '@/components/Touchable';
import { describeOutcome } from '@/domain/counting/resultText';
import { formatPlateProgress, listPlates } from '@/domain/sample/plates';
import type { PlateSummary, SampleSummary } from '@/domain/sample/sample';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStyles } from '@/hooks/useTheme';
import { useAppDispatch } from '@/store/hooks';
import { deleteSample, openSample } from '@/store/thunks/samples';
import type { Theme } from '@/theme/theme';
import { formatShortDate } from '@/utils/dates';
import { formatQuantity, joinWithDots } from '@/utils/text';

import { SampleRowResult } from './SampleRowResult';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Prefers a photographed plate, then one in a kept dilution. */
const findRepresentativePlate = (
  sample: SampleSummary,
): PlateSummary | undefined => {
  const kept = sample.dilutions.filter(({ id }) =>
    sample.result?.keptDilutionIds.includes(id),
  );
  const plates = listPlates({ dilutions: [...kept, ...sample.dilutions] });
  return (plates.find(({ plate }) => plate.photoPath) ?? plates[0])?.plate;
};

const describeSample = (sample: SampleSummary, subtitle: string): string => {
  const warningCount = sample.result?.warnings.length ?? 0;
  return [
    sample.name,
    subtitle,
    describeOutcome(sample.result, sample.unit),
    !sample.result && formatPlateProgress(sample),
    warningCount > 0 && formatQuantity(warningCount, 'warning'),
    sample.review && 'checked',
  ]
    .filter(Boolean)
    .join(', ');
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: { marginBottom: spacing.sm },
    // Opaque, so that the delete action does not show through a pressed row.
    foreground: { backgroundColor: colors.page },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingVertical: 14,
    },
    resultLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
      marginTop: 2,
    },
    trailing: { alignItems: 'flex-end' },
    deleteAction: {
      alignItems: 'center',
      justifyContent: 'center',
      marginLeft: spacing.sm,
      paddingHorizontal: spacing.screen,
      borderRadius: radius.card,
      backgroundColor: colors.danger,
    },
  });

export const SampleRow = memo(
  ({ sample }: { sample: SampleSummary }): ReactNode => {
    const styles = useStyles(createStyles);
    const { isNarrow } = useBreakpoints();
    const navigation = useStackNavigation();
    const dispatch = useAppDispatch();
    const confirmDeletion = useConfirmDeletion(sample);
    const swipeable = useRef<SwipeableMethods>(null);
    const plate = findRepresentativePlate(sample);
    const subtitle = joinWithDots(
      sample.testName,
      formatShortDate(sample.createdAt),
    );

    // Loading first lets the next screen render once, with its content.
    const showSample = async (): Promise<void> => {
      await dispatch(openSample(sample.id));
      navigation.navigate('SampleDetail', { sampleId: sample.id });
    };

    const requestDeletion = async (): Promise<void> => {
      swipeable.current?.close();
      if (await confirmDeletion()) {
        await dispatch(deleteSample(sample.id));
      }
    };

    const renderDeleteAction = (): ReactNode => (
      // Screen readers use the row's accessibility action instead.
      <Touchable
        aria-hidden
        onPress={() => void requestDeletion()}
        style={styles.deleteAction}
      >
        <Icon glyph={Trash} color="textOnFill" />
        <AppText variant="label" color="textOnFill">
          Delete
        </AppText>
      </Touchable>
    );

    return (
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        containerStyle={styles.container}
        childrenContainerStyle={styles.foreground}
      >
        <Touchable
          aria-label={describeSample(sample, subtitle)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => void requestDeletion()}
          onPress={() => void showSample()}
        >
          <Card style={styles.card}>
            {plate && <PlateThumbnail plate={plate} size={44} />}
            <Fill>
              <AppText variant="emphasis" numberOfLines={3}>
                {sample.name}
              </AppText>
              <AppText variant="caption" color="textTertiary">
                {subtitle}
              </AppText>
              {isNarrow && (
                <View style={styles.resultLine}>
                  <SampleRowResult sample={sample} />
                </View>
              )}
            </Fill>
            {!isNarrow && (
              <View style={styles.trailing}>
                <SampleRowResult sample={sample} />
              </View>
            )}
          </Card>
        </Touchable>
      </Swipeable>
    );
  },
);
