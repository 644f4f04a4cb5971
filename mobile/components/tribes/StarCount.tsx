import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { SolidIcon } from '@/components/ui/SolidIcon';
import { Row } from '@/components/ui/Stack';
import { palette } from '@/constants/palette';

/** "4 ★", where five stars would take too much room. Whatever holds it says it to a screen reader. */
export function StarCount({ stars }: { stars: number }): ReactElement {
  return (
    <Row gap="xs">
      <AppText variant="label">{stars}</AppText>
      <SolidIcon name="star" size={14} fill={palette.gold} />
    </Row>
  );
}
