/** Makes sure that the app itself can start with no connection. On a phone it is already installed. */
export function keepAppFiles(): void {}
