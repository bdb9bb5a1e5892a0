import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { useStackNavigation } from '@/hooks/useStackNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  action?: ReactNode;
};

/** The header of a stacked screen. */
export const ScreenHeader = ({
  title,
  subtitle,
  action,
}: ScreenHeaderProps): ReactNode => {
  const navigation = useStackNavigation();
  return (
    <Row>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        onPress={() => navigation.goBack()}
      />
      <Fill>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
      {action}
    </Row>
  );
};
