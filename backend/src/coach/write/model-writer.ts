import type { Evidence } from "../check/evidence";
import { type Review, review, type ReviewRules } from "../check/review";
import { type ChatModel, ModelError, replyTokens } from "./model";
import { type Briefing, fitPrompt, type FittedPrompt } from "./prompt";

export interface Written extends Review, FittedPrompt {
  rawText: string;
  /** `performance.now()` when the model was first called. */
  calledAt: number;
}

export interface Assignment {
  briefing: Briefing;
  evidence: Evidence;
  rules: ReviewRules;
  signal?: AbortSignal;
}

/** One model call, checked as it streams. Only a prompt refused as too long is sent again, shorter. */
export async function writeWithModel(model: ChatModel, assignment: Assignment): Promise<Written> {
  const { briefing, evidence, rules, signal } = assignment;
  // Supportive wording is handed over so that it may be repeated.
  const instructions = rules.careful ? briefing.system : `${briefing.system}\n${briefing.guidance}`;
  let calledAt = 0;
  let rawText = "";

  async function attempt(budget: number): Promise<Written> {
    const fitted = fitPrompt(briefing, budget);
    async function* recorded(): AsyncGenerator<string> {
      calledAt ||= performance.now();
      for await (const chunk of model.stream(fitted.prompt, signal)) {
        rawText += chunk;
        yield chunk;
      }
    }
    const reviewed = await review(recorded(), evidence, { ...rules, instructions });
    return { ...fitted, ...reviewed, rawText, calledAt };
  }

  const budget = model.contextTokens - replyTokens(model.contextTokens);
  try {
    return await attempt(budget);
  } catch (error) {
    if (!(error instanceof ModelError) || error.code !== "model_context" || rawText) throw error;
    return attempt(Math.min(budget / 2, 3000));
  }
}
