import type { ReactElement } from 'react';
import { toast, Toaster } from 'sonner';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { browserFont } from '@/constants/typeScale';
import { useToastOffset } from './toastPlace';

export { toast };

export function ToastHost(): ReactElement {
  const top = useToastOffset();
  return (
    <Toaster
      position="top-center"
      visibleToasts={2}
      offset={{ top }}
      mobileOffset={{ top }}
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
      }}
    />
  );
}
