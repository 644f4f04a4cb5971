import type { accountsApi, SignedIn } from '#domain/accounts/api';
import type { BodyOf } from '#domain/endpoint';
import type { AppContext } from '../../context';
import { invalid, Refusal } from '../../platform/refusal';
import { appleGrants, usedNonces, users } from '../tables';
import { accountOf, findBySubject } from '../users';
import { appleRefused, type AppleClient } from './client';

export async function signInWithApple(
  context: AppContext,
  apple: AppleClient | null,
  { identityToken, nonce, authorizationCode, signUp }: BodyOf<typeof accountsApi.signInWithApple>,
  address: string,
): Promise<SignedIn> {
  if (!apple) throw new Refusal(400, 'apple_not_set_up', "This service doesn't offer Sign in with Apple");
  await context.throttle.spend({ key: `apple-from:${address}`, max: 200, minutes: 15 });
  const identity = await apple.verify(identityToken, nonce);
  const authSubject = `apple:${identity.sub}`;

  // Nothing is spent yet, so the app can ask the newcomer and send the same token again.
  if (!signUp && !(await findBySubject(context.db, authSubject))) {
    throw invalid('signUp', 'Give your name, and choose seeker or agent', 'role_needed');
  }

  const refreshToken = await apple.redeem(authorizationCode, identity.sub);
  return context.write(async (work) => {
    const { tx } = work;
    const [firstUse] = await tx
      .insert(usedNonces)
      .values({ nonce: identity.nonce, expiresAt: new Date(identity.exp * 1000).toISOString() })
      .onConflictDoNothing()
      .returning();
    if (!firstUse) throw appleRefused();

    const email = identity.email?.toLowerCase();
    if (signUp)
      await tx
        .insert(users)
        .values({ ...signUp, authSubject, email })
        .onConflictDoNothing();
    const user = await findBySubject(tx, authSubject);
    if (!user) throw appleRefused();

    const token = await context.sessions.start(work, user);
    await tx
      .insert(appleGrants)
      .values({ userId: user.id, refreshToken })
      .onConflictDoUpdate({ target: appleGrants.userId, set: { refreshToken } });
    return { user: accountOf(user), token };
  });
}
