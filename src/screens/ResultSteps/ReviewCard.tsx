import { type ReactNode, useState } from 'react';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InitialsField } from '@/components/InitialsField';
import { Fill, Row } from '@/components/layout';
import type { SampleProps } from '@/components/withSample';
import { formatAttribution } from '@/domain/sample/sampleText';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { reviewSample } from '@/store/thunks/samples';

/** The initials are editable, because a second person often does the check. */
export const ReviewCard = ({ sample }: SampleProps): ReactNode => {
  const dispatch = useAppDispatch();
  const [initials, setInitials] = useState(
    useAppSelector(selectSettings).initials,
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const submitReview = (): void => {
    setWasSubmitted(true);
    if (initials) {
      void dispatch(reviewSample(sample.id, initials));
    }
  };

  if (sample.review) {
    return (
      <Card>
        <Row>
          <Icon glyph={CircleCheck} color="accent" size={24} />
          <Fill>
            <AppText variant="emphasis">
              Checked by {formatAttribution(sample.review)}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              A change to the counts, photos, set-up or limits clears this.
            </AppText>
          </Fill>
        </Row>
      </Card>
    );
  }
  return (
    <Card>
      <InitialsField
        label="Checker's initials"
        value={initials}
        error={wasSubmitted && !initials ? 'Enter your initials.' : undefined}
        onChange={setInitials}
      />
      <Button label="Mark as checked" icon={Check} onPress={submitReview} />
    </Card>
  );
};
