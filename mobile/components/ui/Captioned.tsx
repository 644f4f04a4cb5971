import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Stack';

/** A title over a quiet line of detail, in the free width of a row. */
export function Captioned({ caption, children }: { caption?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="none" grow>
      {children}
      {!!caption && (
        <AppText variant="small" tone="quiet">
          {caption}
        </AppText>
      )}
    </Column>
  );
}
