import { StyleSheet, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Fill, JustifiedRow, Row } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import type { SampleProps } from '@/components/withSample';
import {
  describeOutcome,
  formatReportedFigure,
  formatUnit,
  getRuleName,
  INCOMPLETE_LABEL,
  REPEAT_LABEL,
  REPEAT_TEXTS,
} from '@/domain/counting/resultText';
import { formatPlateProgress, getPlateProgress } from '@/domain/sample/plates';
import type { Sample } from '@/domain/sample/sample';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';
import { formatQuantity } from '@/utils/text';

type ResultValueProps = SampleProps & { isCompact: boolean };
type ResultCardProps = ResultValueProps & { onPress: () => void };

const formatBasis = (sample: Sample): string => {
  const { result } = sample;
  if (!result) {
    return formatPlateProgress(sample);
  }
  return result.branch === 'repeat'
    ? 'No value can be reported'
    : `${formatQuantity(result.colonyCount, 'colony', 'colonies')} on ${formatQuantity(result.plateCount, 'plate')}`;
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { boxShadow: `0 2px 8px ${colors.shadow}` },
    compactCard: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.md,
    },
    value: { alignItems: 'center', gap: 2 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    link: { columnGap: 2 },
  });

const ResultValue = ({ sample, isCompact }: ResultValueProps): ReactNode => {
  const styles = useStyles(createStyles);
  const { result } = sample;
  if (!result) {
    return (
      <AppText variant={isCompact ? 'emphasis' : 'title'} color="textSecondary">
        {INCOMPLETE_LABEL}
        {isCompact && ` · ${formatPlateProgress(sample)}`}
      </AppText>
    );
  }
  if (result.branch === 'repeat') {
    return (
      <>
        <AppText variant={isCompact ? 'heading' : 'title'} color="danger">
          {REPEAT_LABEL}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          align={isCompact ? 'left' : 'center'}
        >
          {REPEAT_TEXTS[result.repeatReason].explanation}
        </AppText>
      </>
    );
  }
  return (
    <>
      <AppText variant={isCompact ? 'heading' : 'result'}>
        {formatReportedFigure(result)}
      </AppText>
      <View style={styles.line}>
        <AppText variant="label" color="textSecondary">
          {formatUnit(sample.unit)}
        </AppText>
        {result.estimated && <Chip label="Estimated" tone="warning" />}
        {result.warnings.length > 0 && (
          <Chip
            label={formatQuantity(result.warnings.length, 'warning')}
            tone="warning"
          />
        )}
        {sample.review && <Chip label="Checked" tone="accent" />}
      </View>
    </>
  );
};

export const ResultCard = ({
  sample,
  isCompact,
  onPress,
}: ResultCardProps): ReactNode => {
  const styles = useStyles(createStyles);
  const { result } = sample;
  const description = describeOutcome(result, sample.unit);
  const { completeCount, totalCount } = getPlateProgress(sample);

  const value = (
    <Animated.View
      key={description}
      entering={FadeIn}
      style={isCompact ? styles.line : styles.value}
    >
      <ResultValue sample={sample} isCompact={isCompact} />
    </Animated.View>
  );

  return (
    <Touchable
      aria-label={`Result: ${description}. ${formatBasis(sample)}. Show steps`}
      onPress={onPress}
    >
      {isCompact ? (
        <Card style={styles.compactCard}>
          <Fill>{value}</Fill>
          <Icon glyph={ChevronRight} color="accent" />
        </Card>
      ) : (
        <Card style={styles.card}>
          <JustifiedRow>
            <AppText variant="overline" color="textSecondary">
              Result
            </AppText>
            {result && (
              <AppText
                variant="overline"
                color={result.branch === 'repeat' ? 'danger' : 'accent'}
              >
                {getRuleName(result)}
              </AppText>
            )}
          </JustifiedRow>
          {value}
          {result ? (
            <Divider />
          ) : (
            <ProgressBar
              label="Plates read"
              progress={completeCount / totalCount}
            />
          )}
          <JustifiedRow>
            <AppText variant="caption" color="textTertiary">
              {formatBasis(sample)}
            </AppText>
            <Row style={styles.link}>
              <AppText variant="label" color="accent">
                Show steps
              </AppText>
              <Icon glyph={ChevronRight} color="accent" size={16} />
            </Row>
          </JustifiedRow>
        </Card>
      )}
    </Touchable>
  );
};
