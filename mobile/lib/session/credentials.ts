export interface Credentials {
  token: string;
  profileId: string;
  /** Revokes the token, and can do nothing else. Absent from a session of the first release. */
  signOutKey?: string;
}

/** Where the signed-in account is remembered. */
export interface Keychain {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials | null): Promise<void>;
  readSignOuts(): Promise<string[]>;
  writeSignOuts(keys: string[]): Promise<void>;
  /** Calls back when another browser tab signs in or out. */
  watch?(listener: () => void): void;
}
