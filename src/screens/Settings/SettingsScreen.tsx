import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { InitialsField } from '@/components/InitialsField';
import { LinkCard } from '@/components/LinkCard';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';
import {
  type ChoiceOption,
  SegmentedControl,
} from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { UnreadableSettingsNotice } from '@/components/UnreadableSettingsNotice';
import type { Appearance } from '@/domain/settings';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { changeSettings } from '@/store/thunks/settings';

import { LimitsForm } from './LimitsForm';

const APPEARANCE_OPTIONS: ChoiceOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const SettingsScreen = (): ReactNode => {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Screen hasBottomInset={false}>
      <ScrollContent>
        <TabHeader title="Settings" subtitle="Limits apply to new samples" />
        <UnreadableSettingsNotice />
        <LimitsForm />
        <Section title="Analyst">
          <InitialsField
            label="Initials, stored with each count"
            value={settings.initials}
            onChange={initials => void dispatch(changeSettings({ initials }))}
          />
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={appearance =>
              void dispatch(changeSettings({ appearance }))
            }
          />
        </Section>
        <LinkCard
          icon={ShieldCheck}
          title="About Tenfold"
          subtitle="Samples and photos stay on this phone"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollContent>
    </Screen>
  );
};
