import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyDish } from '@/components/EmptyDish';
import { Section } from '@/components/Section';
import { formatPowerOfTen } from '@/domain/notation';
import type { SetupFields } from '@/domain/sample/setupFields';
import { formatQuantity } from '@/utils/text';

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: 4,
  },
  column: { alignItems: 'center', gap: 6 },
});

export const SeriesPreview = ({
  fields,
}: {
  fields: SetupFields;
}): ReactNode => {
  const { firstExponent, dilutionCount, platesPerDilution } = fields;
  const dishSize = dilutionCount > 5 ? 26 : 40;
  return (
    <Section
      title={`${formatQuantity(dilutionCount * platesPerDilution, 'plate')} to read`}
    >
      <Card aria-hidden style={styles.card}>
        {Array.from({ length: dilutionCount }, (_, order) => (
          <View key={order} style={styles.column}>
            {Array.from({ length: platesPerDilution }, (_, plateIndex) => (
              <EmptyDish key={plateIndex} size={dishSize} />
            ))}
            <AppText variant={dilutionCount > 5 ? 'label' : 'emphasis'}>
              {formatPowerOfTen(firstExponent - order)}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
};
