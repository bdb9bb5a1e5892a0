import { type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ImageOff from 'lucide-react-native/icons/image-off';

import { DockedPanel } from '@/components/DockedPanel';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ScrollContent } from '@/components/ScrollContent';
import { StateMessage } from '@/components/StateMessage';
import { TextButton } from '@/components/TextButton';
import type { Size } from '@/domain/plate/geometry';
import { adjustDish } from '@/domain/plate/readingEdits';
import { useBackButton } from '@/hooks/useBackButton';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { PhotoCanvas } from './canvas/PhotoCanvas';
import { usePhotoImage } from './canvas/usePhotoImage';
import { OutlinePanel } from './OutlinePanel';
import { PhotoHint } from './PhotoHint';
import { PhotoToolbar, TOOLBAR_HEIGHT_DP } from './PhotoToolbar';
import { SuggestionPanel } from './SuggestionPanel';
import { useColonySearch } from './useColonySearch';
import type { Marking } from './useMarking';
import { useOutlineMode } from './useOutlineMode';
import type { ReadingEditor } from './useReadingEditor';

type PhotoCounterProps = {
  photoPath: string;
  editor: ReadingEditor;
  marking: Marking;
  /** The panel's content while the analyst is marking. */
  children: ReactNode;
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    photoArea: {
      flex: 1,
      justifyContent: 'flex-end',
      overflow: 'hidden',
      backgroundColor: colors.photoBackground,
    },
  });

/** The counter for a plate with a photo. Key it by `photoPath`. */
export const PhotoCounter = ({
  photoPath,
  editor,
  marking,
  children,
}: PhotoCounterProps): ReactNode => {
  const { reading } = editor;
  const styles = useStyles(createStyles);
  const photo = usePhotoImage(photoPath);
  const search = useColonySearch(reading, marking.addSuggestions);
  const outline = useOutlineMode(reading);
  const [areaSize, setAreaSize] = useState<Size>();
  const isSearching = search.state.status !== 'idle';
  const zoomableMode = isSearching ? 'view' : 'mark';
  const mode = outline.isAdjusting ? 'outline' : zoomableMode;

  useBackButton(isSearching, search.endSearch);
  useBackButton(outline.isAdjusting, outline.stopAdjusting);

  const toolbarHeight = mode === 'mark' ? TOOLBAR_HEIGHT_DP : 0;
  const viewSize = useMemo(
    () =>
      areaSize && {
        width: areaSize.width,
        height: Math.max(1, areaSize.height - toolbarHeight),
      },
    [areaSize, toolbarHeight],
  );

  return (
    <>
      <View
        testID="photo-area"
        onLayout={event => setAreaSize(event.nativeEvent.layout)}
        style={styles.photoArea}
      >
        {photo.status === 'loading' && (
          <ActivityIndicator
            aria-label="Opening the photo"
            size="large"
            style={StyleSheet.absoluteFill}
          />
        )}
        {photo.status === 'missing' && (
          <ScrollContent>
            <StateMessage
              icon={ImageOff}
              title="Photo missing"
              message="The file can't be opened. The count is kept."
            />
          </ScrollContent>
        )}
        {photo.status === 'ready' && viewSize && (
          <PhotoCanvas
            image={photo.image}
            font={photo.font}
            viewSize={viewSize}
            reading={reading}
            suggestions={search.suggestions}
            areMarksHidden={marking.areMarksHidden && !isSearching}
            mode={mode}
            getReading={editor.getReading}
            onTap={marking.applyTap}
            onAdjustDish={adjust =>
              editor.editReading(current => adjustDish(current, adjust))
            }
          />
        )}
        {photo.status === 'ready' && mode === 'mark' && (
          <>
            {marking.hint && <PhotoHint message={marking.hint} />}
            {!marking.hint && outline.isOffered && (
              <PhotoHint
                message="Is the sector centred on the dish?"
                action={
                  <TextButton label="Adjust" onPress={outline.startAdjusting} />
                }
              />
            )}
            <PhotoToolbar
              editor={editor}
              marking={marking}
              onAdjustOutline={outline.startAdjusting}
              onFindColonies={() =>
                reading.dish && search.startSearch(photo.image, reading.dish)
              }
            />
          </>
        )}
      </View>
      <DockedPanel>
        {mode === 'mark' && children}
        {mode === 'outline' && (
          <OutlinePanel editor={editor} onDone={outline.stopAdjusting} />
        )}
        <SuggestionPanel search={search} markCount={reading.marks.length} />
      </DockedPanel>
      <DoubleTapGuard key={mode} />
    </>
  );
};
