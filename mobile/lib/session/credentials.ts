export interface Credentials {
  token: string;
  profileId: string;
}

/** Where the signed-in account is remembered. */
export interface Keychain {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials | null): Promise<void>;
  /** Calls back when another browser tab signs in or out. */
  watch?(listener: () => void): void;
}
