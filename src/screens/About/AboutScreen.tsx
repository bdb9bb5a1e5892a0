import { View } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';

import { ABOUT_SECTIONS, APP_VERSION } from './aboutContent';

export const AboutScreen = (): ReactNode => (
  <Screen
    header={
      <ScreenHeader title="About Tenfold" subtitle={`Version ${APP_VERSION}`} />
    }
  >
    <ScrollContent>
      {ABOUT_SECTIONS.map(({ title, items }) => (
        <Section key={title} title={title}>
          <Card>
            {items.map(({ term, text }) => (
              <View key={term} accessible>
                <AppText variant="emphasis">{term}</AppText>
                <AppText color="textSecondary">{text}</AppText>
              </View>
            ))}
          </Card>
        </Section>
      ))}
    </ScrollContent>
  </Screen>
);
