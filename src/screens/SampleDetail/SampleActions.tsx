import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Fill, Row } from '@/components/layout';
import type { SampleProps } from '@/components/withSample';
import { describePlateName, formatPlateName } from '@/domain/notation';
import { listIncompletePlates } from '@/domain/sample/plates';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export const SampleActions = ({ sample }: SampleProps): ReactNode => {
  const navigation = useStackNavigation();
  const sampleId = sample.id;
  const [nextPlate] = listIncompletePlates(sample);
  const openNextSample = (): void =>
    navigation.navigate('NewSample', { previousSampleId: sampleId });
  const openReportCard = (): void =>
    navigation.navigate('ReportCard', { sampleId });

  if (!nextPlate) {
    return (
      <ButtonRow>
        <Button
          label="Next sample"
          icon={CopyPlus}
          variant="secondary"
          onPress={openNextSample}
        />
        <Button label="Share" icon={Share} onPress={openReportCard} />
      </ButtonRow>
    );
  }
  return (
    <Row style={{ columnGap: 4 }}>
      <IconButton
        label="Next sample"
        icon={CopyPlus}
        onPress={openNextSample}
      />
      <IconButton label="Share" icon={Share} onPress={openReportCard} />
      <Fill>
        <Button
          label={`Count ${formatPlateName(nextPlate)}`}
          aria-label={`Count ${describePlateName(nextPlate)}`}
          onPress={() =>
            navigation.navigate('PlateCounter', {
              sampleId,
              plateId: nextPlate.plate.id,
            })
          }
        />
      </Fill>
    </Row>
  );
};
