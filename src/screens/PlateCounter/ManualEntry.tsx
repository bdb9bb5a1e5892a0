import { StyleSheet, View } from 'react-native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyDish } from '@/components/EmptyDish';
import { Icon } from '@/components/Icon';
import { ScrollContent } from '@/components/ScrollContent';
import type { Limits } from '@/domain/limits';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { CountField } from './CountField';
import { CountOptions } from './CountOptions';
import { CountReadout } from './CountReadout';
import { PhotoNotice } from './PhotoNotice';
import type { PhotoCommands } from './usePhotoCommands';
import type { ReadingEditor } from './useReadingEditor';

type ManualEntryProps = {
  editor: ReadingEditor;
  photo: PhotoCommands;
  limits: Limits;
};

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  controls: { gap: 8 },
});

/** The counter for a plate without a photo. */
export const ManualEntry = ({
  editor,
  photo,
  limits,
}: ManualEntryProps): ReactNode => {
  const { isShort } = useBreakpoints();
  return (
    <ScrollContent>
      {!isShort && (
        <View style={styles.prompt}>
          <EmptyDish size={148}>
            <Icon glyph={Camera} color="textTertiary" size={36} />
          </EmptyDish>
          <AppText color="textSecondary" align="center">
            Count on a photo, or type the count.
          </AppText>
        </View>
      )}
      <PhotoNotice photo={photo} />
      <ButtonRow>
        <Button
          label="Take photo"
          icon={Camera}
          variant="secondary"
          onPress={() => photo.addPhoto('camera')}
        />
        <Button
          label="Choose photo"
          icon={ImageIcon}
          variant="secondary"
          onPress={() => photo.addPhoto('library')}
        />
      </ButtonRow>
      <View style={styles.controls}>
        <CountField editor={editor} />
        <CountReadout reading={editor.reading} limits={limits} />
        <CountOptions editor={editor} />
      </View>
    </ScrollContent>
  );
};
