import type { ReactElement } from 'react';
import { toast, Toaster } from 'sonner-native';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { useToastOffset } from './toastPlace';

export { toast };

export function ToastHost(): ReactElement {
  return (
    <Toaster
      position="top-center"
      offset={useToastOffset()}
      theme="light"
      visibleToasts={2}
      toastOptions={{
        style: { borderRadius: corners.button },
        titleStyle: { color: palette.ink },
      }}
    />
  );
}
