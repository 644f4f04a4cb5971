import type { ReactElement } from 'react';
import { toast, Toaster } from 'sonner-native';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { sizes } from '@/constants/space';

export { toast };

export function ToastHost(): ReactElement {
  return (
    <Toaster
      position="top-center"
      theme="light"
      visibleToasts={2}
      toastOptions={{
        style: { borderRadius: corners.button },
        titleStyle: { color: palette.ink },
        actionButtonStyle: {
          minHeight: sizes.touch,
          justifyContent: 'center',
          backgroundColor: palette.gold,
          borderWidth: 0,
        },
        actionButtonTextStyle: { color: palette.navy },
      }}
    />
  );
}
