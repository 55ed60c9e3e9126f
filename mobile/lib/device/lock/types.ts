/** `unavailable`: the device has neither a face, a fingerprint nor a passcode set. */
export type Recognition = "recognised" | "refused" | "unavailable";

export interface DeviceLock {
  simulated: boolean;
  authenticate(reason: string): Promise<Recognition>;
  /** Keeps the app's picture out of the app switcher. */
  hidePreviews(hidden: boolean): Promise<void>;
}
