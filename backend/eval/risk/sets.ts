import { readdirSync, readFileSync } from "node:fs";

import { RISK_TOPICS, type RiskTopic } from "@habit-coach/core/safety/risk";

export interface Example {
  text: string;
  /** Null for an ordinary entry. */
  topic: RiskTopic | null;
}

function topicNamed(heading: string): RiskTopic | null {
  const topic = RISK_TOPICS.find((known) => known === heading);
  if (!topic && heading !== "none") throw new Error(`"${heading}" is not a risk topic.`);
  return topic ?? null;
}

/** One example a line, under a "# topic" or "# none" heading. */
function readExamples(file: string): Example[] {
  const sections = readFileSync(new URL(file, import.meta.url), "utf8")
    .split(/^# /m)
    .slice(1);
  return sections.flatMap((section) => {
    const [heading = "", ...lines] = section.trim().split(/\r?\n/);
    const topic = topicNamed(heading);
    return lines.map((text) => ({ text, topic }));
  });
}

export function trainingSet(): Example[] {
  const files = readdirSync(new URL("training", import.meta.url)).sort();
  return files.flatMap((file) => readExamples(`training/${file}`));
}

/** For measuring only: a rule or example added to fix one of its misses spoils the figure. */
export function heldOutSet(): Example[] {
  return readExamples("held-out.txt");
}

/** Not trained on, but used to choose the classifier's settings and thresholds. */
export function developmentSet(): Example[] {
  return readExamples("development.txt");
}
