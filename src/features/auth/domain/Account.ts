export type Account = { displayName?: string } & (
  | { status: 'guest' }
  | {
      status: 'signedIn' | 'signedOut';
      /** The issuer and subject, which namespace the account's local records. */
      key: string;
    }
);
