import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DockedPanel } from '@/components/DockedPanel';
import { IconButton } from '@/components/IconButton';
import { JustifiedRow } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { TextButton } from '@/components/TextButton';
import { type SampleProps, withSample } from '@/components/withSample';
import { formatCountableLimits } from '@/domain/limits';
import { describePlateName, formatPlateName } from '@/domain/notation';
import { describePlateCount } from '@/domain/plate/plateText';
import { getPlate } from '@/domain/sample/plates';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { joinWithDots } from '@/utils/text';

import { DilutionTable } from './DilutionTable';
import { Keypad } from './Keypad';
import { ResultCard } from './ResultCard';
import { SampleActions } from './SampleActions';
import { SampleRecord } from './SampleRecord';
import { useKeypadEntry } from './useKeypadEntry';

type SampleDetailProps = SampleProps & { opensKeypad?: boolean };

// The negative margins cancel the padding inside the rows' 48 dp buttons.
const styles = StyleSheet.create({
  tableHeading: { marginTop: -8, marginBottom: -16 },
  keypadHeading: { marginBottom: -4 },
});

const SampleDetail = ({
  sample,
  opensKeypad = false,
}: SampleDetailProps): ReactNode => {
  const navigation = useStackNavigation();
  const { isShort } = useBreakpoints();
  const { entry, ...keypad } = useKeypadEntry(sample, opensKeypad);
  const sampleId = sample.id;
  useBackButton(entry !== null, keypad.closeKeypad);
  useAnnouncement(
    entry
      ? `${describePlateName(getPlate(sample, entry.plateId))}: ${describePlateCount(entry.reading)}`
      : undefined,
  );

  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [currentRowY, setCurrentRowY] = useState(0);
  useEffect(() => {
    if (entry?.plateId) {
      scrollView.current?.scrollTo({
        y: Math.max(0, currentRowY - viewportHeight / 2),
      });
    }
  }, [entry?.plateId, currentRowY, viewportHeight]);

  const openCounter = (plateId: string): void => {
    keypad.closeKeypad();
    navigation.navigate('PlateCounter', { sampleId, plateId });
  };

  const resultCard = (
    <ResultCard
      sample={sample}
      isCompact={isShort || entry !== null}
      onPress={() => {
        keypad.closeKeypad();
        navigation.navigate('ResultSteps', { sampleId });
      }}
    />
  );

  return (
    <Screen
      hasBottomInset={!entry}
      header={
        <ScreenHeader
          title={sample.name}
          subtitle={joinWithDots(
            sample.testName,
            `${sample.volumeMl}\u00a0mL\u00a0per\u00a0plate`,
          )}
          action={
            entry ? (
              <Button
                label="Done"
                variant="secondary"
                onPress={keypad.closeKeypad}
              />
            ) : (
              <IconButton
                label="Edit sample"
                icon={Pencil}
                onPress={() => navigation.navigate('EditSample', { sampleId })}
              />
            )
          }
        />
      }
      footer={
        !entry && (
          <>
            {resultCard}
            <SampleActions sample={sample} />
          </>
        )
      }
    >
      <ScrollContent
        ref={scrollView}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      >
        {!entry && (
          <JustifiedRow style={styles.tableHeading}>
            <AppText role="heading" variant="overline" color="textSecondary">
              {isShort ? 'Limits' : 'Dilutions · Limits'}{' '}
              {formatCountableLimits(sample.limitsSnapshot)}
            </AppText>
            <TextButton
              label="Type counts"
              icon={Calculator}
              onPress={keypad.openKeypad}
            />
          </JustifiedRow>
        )}
        <DilutionTable
          sample={sample}
          keypadEntry={entry}
          onPlatePress={entry ? keypad.selectPlate : openCounter}
          onCurrentRowMove={setCurrentRowY}
        />
        {entry ? resultCard : <SampleRecord sample={sample} />}
      </ScrollContent>
      {entry && (
        <DockedPanel>
          <JustifiedRow style={styles.keypadHeading}>
            <AppText variant="emphasis">
              {formatPlateName(getPlate(sample, entry.plateId))}
            </AppText>
            <TextButton
              label="Count on a photo"
              icon={Camera}
              onPress={() => openCounter(entry.plateId)}
            />
          </JustifiedRow>
          <Keypad onPress={keypad.pressKey} />
        </DockedPanel>
      )}
    </Screen>
  );
};

export const SampleDetailScreen = withSample(SampleDetail);
