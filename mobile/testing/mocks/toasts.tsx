import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { create } from 'zustand';

interface Options {
  description?: string;
  action?: ReactNode;
}

/** Toasts as plain text that stays until the test ends, so that a slow machine cannot miss one. */
const useToasts = create<{ shown: (Options & { message: string })[] }>(() => ({ shown: [] }));

function show(message: string, options?: Options): string {
  useToasts.setState(({ shown }) => ({
    shown: [...shown.filter((other) => other.message !== message), { ...options, message }],
  }));
  return message;
}

const dismiss = () => useToasts.setState({ shown: [] });

export const toast = Object.assign(show, { success: show, error: show, info: show, warning: show, dismiss });

export function ShownToasts() {
  return useToasts((state) => state.shown).map(({ message, description, action }) => (
    <View key={message}>
      <Text>{message}</Text>
      {description && <Text>{description}</Text>}
      {action}
    </View>
  ));
}
