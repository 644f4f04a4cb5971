import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export interface AppleAnswer {
  credential: { identityToken: string; nonce: string; authorizationCode: string };
  /** Apple gives it only the first time that a person signs in to the app. */
  name: string;
}

/** Shows Apple's sheet. Null when the person closes it. */
export async function askApple(): Promise<AppleAnswer | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME, Apple.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) throw new Error('Apple gave no token');
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { credential: { identityToken, nonce, authorizationCode }, name };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
