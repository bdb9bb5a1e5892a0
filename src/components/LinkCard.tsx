import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { Touchable } from './Touchable';

type LinkCardProps = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress: () => void;
};

/** A card that opens another screen. */
export const LinkCard = ({
  icon,
  title,
  subtitle,
  onPress,
}: LinkCardProps): ReactNode => (
  <Touchable onPress={onPress}>
    <Card>
      <Row>
        <Icon glyph={icon} />
        <Fill>
          <AppText variant="emphasis">{title}</AppText>
          <AppText variant="caption" color="textTertiary">
            {subtitle}
          </AppText>
        </Fill>
        <Icon glyph={ChevronRight} size={18} />
      </Row>
    </Card>
  </Touchable>
);
