// The first two lines of an announcement's body, without its paragraph breaks.

import type { ReactElement } from 'react';
import { Text } from '../common/Text';

interface AnnouncementExcerptProps {
  body: string;
}

export function AnnouncementExcerpt({
  body,
}: AnnouncementExcerptProps): ReactElement {
  return (
    <Text variant="secondary" numberOfLines={2}>
      {body.replace(/\s+/g, ' ')}
    </Text>
  );
}
