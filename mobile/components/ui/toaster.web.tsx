import type { ReactElement } from 'react';
import { toast, Toaster } from 'sonner';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { browserFont } from '@/constants/typeScale';

export { toast };

export function ToastHost(): ReactElement {
  return (
    <Toaster
      position="top-center"
      visibleToasts={2}
      // Under the header, so that a toast never covers the back button.
      offset={sizes.header + space.lg}
      mobileOffset={{ top: sizes.header + space.lg }}
      toastOptions={{
        style: {
          color: palette.ink,
          fontFamily: browserFont,
          fontSize: 14,
          borderRadius: corners.button,
          padding: `${space.sm}px ${space.lg}px`,
          minHeight: 52,
          ...depth.floating,
        },
        actionButtonStyle: {
          height: sizes.touch,
          paddingInline: space.lg,
          borderRadius: corners.field,
          background: palette.gold,
          color: palette.navy,
          fontSize: 14,
          fontWeight: 600,
          fontFamily: browserFont,
        },
      }}
    />
  );
}
