import { StyleSheet } from 'react-native';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { Fill, Row } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { type SampleProps, withSample } from '@/components/withSample';
import { formatPlateName } from '@/domain/notation';
import { getPlate } from '@/domain/sample/plates';
import { ThemeContext } from '@/hooks/useTheme';
import { darkTheme } from '@/theme/theme';

import { CountField } from './CountField';
import { CountOptions } from './CountOptions';
import { CountReadout } from './CountReadout';
import { ManualEntry } from './ManualEntry';
import { PhotoCounter } from './PhotoCounter';
import { PhotoNotice } from './PhotoNotice';
import { SaveButtons } from './SaveButtons';
import { useMarking } from './useMarking';
import { usePhotoCommands } from './usePhotoCommands';
import { useReadingEditor } from './useReadingEditor';
import { useSaveCommands } from './useSaveCommands';

type PlateCounterProps = SampleProps & { plateId: string };

const styles = StyleSheet.create({ actions: { columnGap: 4, marginLeft: -8 } });

const PlateCounter = ({ sample, plateId }: PlateCounterProps): ReactNode => {
  const { plate, ...position } = getPlate(sample, plateId);
  const editor = useReadingEditor(sample.id, plate);
  const marking = useMarking(editor);
  const photo = usePhotoCommands(sample.id, editor);
  const saveCommands = useSaveCommands(sample, plateId, editor);
  const { photoPath, countMethod } = editor.reading;
  const isTyped = countMethod === 'typed';
  const titles = { title: formatPlateName(position), subtitle: sample.name };

  if (!photoPath) {
    return (
      <Screen
        header={<ScreenHeader {...titles} />}
        footer={<SaveButtons {...saveCommands} />}
      >
        <ManualEntry
          editor={editor}
          photo={photo}
          limits={sample.limitsSnapshot}
        />
      </Screen>
    );
  }

  const actions = (
    <Row style={styles.actions}>
      <IconButton
        label={isTyped ? 'Count by marks' : 'Type the count'}
        icon={Keyboard}
        isActive={isTyped}
        onPress={marking.switchCountMethod}
      />
      <IconButton
        label="Change photo"
        icon={Camera}
        onPress={photo.showPhotoMenu}
      />
    </Row>
  );

  return (
    // The controls around a photo are dark in both themes, to reduce glare.
    <ThemeContext value={darkTheme}>
      <Screen
        hasBottomInset={false}
        header={<ScreenHeader {...titles} action={actions} />}
      >
        <PhotoCounter
          key={photoPath}
          photoPath={photoPath}
          editor={editor}
          marking={marking}
        >
          <PhotoNotice photo={photo} />
          <CountReadout
            reading={editor.reading}
            limits={sample.limitsSnapshot}
          />
          {isTyped && <CountField editor={editor} />}
          <CountOptions editor={editor} />
          <SaveButtons {...saveCommands} />
        </PhotoCounter>
      </Screen>
    </ThemeContext>
  );
};

// "Save and next plate" changes `plateId`; the key then resets all state.
export const PlateCounterScreen = withSample((props: PlateCounterProps) => (
  <Fill key={props.plateId}>
    <PlateCounter {...props} />
    <DoubleTapGuard />
  </Fill>
));
