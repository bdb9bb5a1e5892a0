import { StyleSheet } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  action?: ReactNode;
};

const styles = StyleSheet.create({ narrow: { columnGap: 8 } });

/** The header of a stacked screen. */
export const ScreenHeader = ({
  title,
  subtitle,
  action,
}: ScreenHeaderProps): ReactNode => {
  const navigation = useStackNavigation();
  const { isNarrow } = useBreakpoints();
  return (
    <Row style={isNarrow && styles.narrow}>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        onPress={() => navigation.goBack()}
      />
      <Fill>
        <AppText
          role="heading"
          variant={isNarrow ? 'emphasis' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant={isNarrow ? 'caption' : 'label'}
            color="textSecondary"
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
      {action}
    </Row>
  );
};
