import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Fill, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { type SampleProps, withSample } from '@/components/withSample';
import {
  ANALYST_REMINDER,
  getRuleName,
  INCOMPLETE_LABEL,
} from '@/domain/counting/resultText';
import { listAssistedCounts } from '@/domain/sample/sampleText';
import { joinWithDots } from '@/utils/text';

import { RemainingPlates } from './RemainingPlates';
import { ReviewCard } from './ReviewCard';
import { StepCard } from './StepCard';
import { StepContent } from './StepContent';

const ResultSteps = ({ sample }: SampleProps): ReactNode => {
  const { result } = sample;
  const assistedCounts = listAssistedCounts(sample);
  const subtitle = joinWithDots(
    sample.name,
    result ? getRuleName(result) : INCOMPLETE_LABEL,
  );
  return (
    <Screen header={<ScreenHeader title="Result steps" subtitle={subtitle} />}>
      <ScrollContent>
        {!result && <RemainingPlates sample={sample} />}
        {result?.steps.map((step, index) => (
          <StepCard key={step.kind} number={index + 1} title={step.title}>
            <StepContent sample={sample} result={result} step={step} />
          </StepCard>
        ))}
        {result?.warnings.map(({ code, message }) => (
          <Notice key={code} tone="warning" message={message} />
        ))}
        {assistedCounts.length > 0 && (
          <Notice
            tone="accent"
            message={[
              'Counts assisted by Find colonies',
              ...assistedCounts,
            ].join('\n')}
          />
        )}
        <Row>
          <Icon glyph={UserCheck} color="textSecondary" />
          <Fill>
            <AppText variant="label" color="textSecondary">
              {ANALYST_REMINDER}
            </AppText>
          </Fill>
        </Row>
        {result && <ReviewCard sample={sample} />}
      </ScrollContent>
    </Screen>
  );
};

export const ResultStepsScreen = withSample(ResultSteps);
