export type DictationFailure = "denied" | "needs-connection" | "heard-nothing" | "failed";

export interface DictationListener {
  /** Replaces the last interim words; after final ones, a new phrase begins. */
  onWords(words: string, final: boolean): void;
  onEnd(failure: DictationFailure | null): void;
}

export interface Listening {
  /** Stops once the last words have been delivered. */
  finish(): void;
  /** Stops at once. The listener hears nothing more. */
  cancel(): void;
}

export interface Recogniser {
  /** Where speech becomes text. Only `device` keeps the voice here and works offline. */
  place: "device" | "phone-service" | "browser-service";
  language: string;
}

export interface Dictation {
  /** False when there is no recogniser, or the microphone has been denied. */
  isOffered(): Promise<boolean>;
  /** Asks for permission if need be. Null when it is refused. */
  prepare(): Promise<Recogniser | null>;
  listen(recogniser: Recogniser, listener: DictationListener): Listening;
}
