import { type ReactNode, useState } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  Switch,
  View,
} from 'react-native';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Fill, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { StateMessage } from '@/components/StateMessage';
import { type SampleProps, withSample } from '@/components/withSample';
import { listPlates } from '@/domain/sample/plates';
import { useStyles, useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { useReportCard } from './useReportCard';

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.hairline,
    },
    placeholder: {
      flex: 1,
      justifyContent: 'center',
      backgroundColor: colors.card,
    },
  });

const ReportCard = ({ sample }: SampleProps): ReactNode => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { card, ...report } = useReportCard(sample);
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const hasPhotos = listPlates(sample).some(({ plate }) => plate.photoPath);

  return (
    <Screen
      header={<ScreenHeader title="Report card" />}
      footer={
        <>
          {report.hasShareFailed && (
            <Notice
              tone="danger"
              message="Couldn't share the report card. Free some storage and try again."
            />
          )}
          {hasPhotos && (
            <Row>
              <Fill>
                <AppText aria-hidden>Include plate photos</AppText>
              </Fill>
              <Switch
                aria-label="Include plate photos"
                value={includesPhotos}
                onValueChange={setIncludesPhotos}
                trackColor={{ false: colors.fieldBorder, true: colors.accent }}
                thumbColor={colors.switchThumb}
              />
            </Row>
          )}
          <Button
            label="Share"
            icon={Share}
            isBusy={report.isSharing}
            disabled={card.status !== 'ready'}
            onPress={() => report.shareCard(includesPhotos)}
          />
        </>
      }
    >
      <ScrollContent>
        {card.status === 'drawing' && (
          <View style={[styles.frame, styles.placeholder]}>
            <ActivityIndicator
              aria-label="Drawing the report card"
              color={colors.accent}
            />
          </View>
        )}
        {card.status === 'failed' && (
          <StateMessage
            icon={TriangleAlert}
            title="Couldn't draw the report card"
            message="The sample has not been changed."
          >
            <Button
              label="Try again"
              variant="secondary"
              onPress={report.redrawCard}
            />
          </StateMessage>
        )}
        {card.status === 'ready' && (
          <View
            accessible
            role="img"
            aria-label={report.description}
            style={styles.frame}
          >
            <Image
              source={{ uri: `data:image/png;base64,${card.image.base64}` }}
              style={{
                width: '100%',
                aspectRatio: card.image.width / card.image.height,
              }}
            />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
};

export const ReportCardScreen = withSample(ReportCard);
