import { View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { SampleProps } from '@/components/withSample';
import { describePlateName, formatPlateName } from '@/domain/notation';
import { listIncompletePlates } from '@/domain/sample/plates';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';

import { StepCard } from './StepCard';

export const RemainingPlates = ({ sample }: SampleProps): ReactNode => {
  const { spacing } = useTheme();
  const navigation = useStackNavigation();
  return (
    <StepCard number={1} title="Read the remaining plates">
      <AppText color="textSecondary">
        The rule looks at the whole series, so every plate needs a count or a
        flag.
      </AppText>
      <View style={{ gap: spacing.sm }}>
        {listIncompletePlates(sample).map(({ plate, ...position }) => (
          <Button
            key={plate.id}
            variant="inset"
            icon={Plus}
            label={formatPlateName(position)}
            aria-label={`Count ${describePlateName(position)}`}
            onPress={() =>
              navigation.navigate('PlateCounter', {
                sampleId: sample.id,
                plateId: plate.id,
              })
            }
          />
        ))}
      </View>
    </StepCard>
  );
};
