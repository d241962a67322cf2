export type RefusalCode =
  | 'invalid'
  | 'illegal'
  | 'limit'
  | 'notFound'
  | 'notHost'
  | 'notAtTable'
  | 'wrongStatus'
  | 'idTaken'
  | 'noPlayers'
  | 'seatInUse'
  | 'notBoughtIn'
  | 'alreadyCashedOut'
  | 'alreadyCorrected'
  | 'undoBlocked'
  | 'booksOff'
  | 'boxShort'
  | 'paymentTooLarge'
  | 'outOfDate'
  | 'signedOut'
  | 'badToken'
  | 'underAge'
  | 'notAllowed'
  | 'deviceStorage';

/** Why something was not done. Messages are kept in receipts, so they never hold a person's name. */
export interface Refusal {
  readonly code: RefusalCode;
  readonly message: string;
}

export function refuse(code: RefusalCode, message: string): Refusal {
  return { code, message };
}

export function isRefusal(outcome: unknown): outcome is Refusal {
  return (
    typeof outcome === 'object' && outcome !== null && 'code' in outcome && 'message' in outcome
  );
}
