// The only import of the word model in the app, which keeps it out of the first download.
import { readRisk } from "@habit-coach/core/safety/word-model";

import { riskReader } from "./riskReader";

export function start(): () => void {
  riskReader.setState({ read: readRisk });
  // The model holds nothing of the user's, so it stays.
  return () => {};
}
