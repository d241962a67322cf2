export interface SignInAttemptRow {
  nonceHash: string;
  expiresAt: number;
  /** The rest belongs to Apple's browser flow. The secret stays on the device that began it. */
  secretHash: string | null;
  returnTo: 'web' | 'app' | null;
  ticketHash: string | null;
  /** What Apple posted, as JSON, until the device collects it. */
  answer: string | null;
}

declare module '../db/schema.ts' {
  interface Schema {
    signInAttempts: SignInAttemptRow;
    /** Kept only to be revoked. Apple accepts one only along with the owner's key. */
    appleGrants: { userId: string; clientId: string; refreshToken: string };
  }
}
