import { StyleSheet } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import {
  formatReportedFigure,
  formatUnit,
  INCOMPLETE_LABEL,
  REPEAT_LABEL,
} from '@/domain/counting/resultText';
import { formatPlateProgress } from '@/domain/sample/plates';
import type { SampleSummary } from '@/domain/sample/sample';
import { joinWithDots } from '@/utils/text';

const styles = StyleSheet.create({ line: { columnGap: 4 } });

export const SampleRowResult = ({
  sample,
}: {
  sample: SampleSummary;
}): ReactNode => {
  const { result } = sample;
  if (!result) {
    return (
      <>
        <AppText variant="label" color="textSecondary">
          {INCOMPLETE_LABEL}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {formatPlateProgress(sample)}
        </AppText>
      </>
    );
  }
  if (result.branch === 'repeat') {
    return (
      <Row style={styles.line}>
        <Icon glyph={RotateCcw} color="danger" size={14} />
        <AppText variant="label" color="danger">
          {REPEAT_LABEL}
        </AppText>
      </Row>
    );
  }
  return (
    <>
      <AppText variant="figure">{formatReportedFigure(result)}</AppText>
      <Row style={styles.line}>
        {result.warnings.length > 0 && (
          <Icon glyph={TriangleAlert} color="warning" size={13} />
        )}
        {sample.review && <Icon glyph={CircleCheck} color="accent" size={13} />}
        <AppText variant="caption" color="textTertiary">
          {joinWithDots(
            result.estimated && 'Estimated',
            formatUnit(sample.unit),
          )}
        </AppText>
      </Row>
    </>
  );
};
