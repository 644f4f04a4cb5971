/** Expo's push reaches phones only. In a browser, the activity list and the live channel carry the same news. */
export function usePush(_openLink: (path: string) => void): void {}
