import { SignJWT } from 'jose';
import type { AppleKey } from './settings.ts';

/** How the owner proves who they are to Apple, for both sign-in and push. */
export function signForApple(
  { teamId, keyId, key }: AppleKey,
  claims: Record<string, string | number> = {},
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setIssuedAt()
    .sign(key);
}
