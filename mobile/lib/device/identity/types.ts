/** What `POST /auth/session` takes as proof, beside the provider's name. */
export interface Credential {
  idToken: string;
  /** Apple: the secret whose hash is in the token. */
  nonce?: string;
  /** Apple: lets the server revoke the sign-in when the account is deleted. */
  authorizationCode?: string;
  pairingCode?: string;
}
