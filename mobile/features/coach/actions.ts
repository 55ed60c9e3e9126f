import type { Outcome, PlaybookId } from "@habit-coach/core/coaching";
import { shiftDay } from "@habit-coach/core/day";
import type { CoachMessage, Plan, PlanOffer, Reflection } from "@habit-coach/core/schemas/records";

import { repliedAt } from "@/lib/ai/progress";
import { aiQueue, amendRequests, enqueue } from "@/lib/ai/queue";
import { api } from "@/lib/api/client";
import { localValue } from "@/lib/store/local";
import { getRecords } from "@/lib/store/records";
import { clearCoachMessages, saveRecord } from "@/lib/store/write";
import { getToday } from "@/lib/time/today";

import { type Exchange, exchangesOf, guidanceOf, sittingIsOver } from "./conversation";

export const chatDraft = localValue("chatDraft", "");
export const playbookLeftAt = localValue<string | null>("playbookLeftAt", null);
export const plansSetAside = localValue<readonly string[]>("plansSetAside", []);

/** Whether the last method or plan is behind them: left, or left over from an earlier sitting. */
function hasMovedOn(exchanges: readonly Exchange[]): boolean {
  if (guidanceOf(exchanges, aiQueue.get(), playbookLeftAt.get()).left) return true;
  const last = exchanges.at(-1);
  if (!last?.reply?.playbook && !last?.reply?.plan) return false;
  return sittingIsOver(Math.max(last.at, repliedAt.get()), Date.now(), getToday());
}

export async function sendMessage(text: string, playbook?: PlaybookId): Promise<void> {
  const exchanges = exchangesOf(getRecords("CoachMessage"));
  const left = hasMovedOn(exchanges);
  const { id } = await saveRecord("CoachMessage", {
    role: "user",
    text: text.trim(),
    // After the last message and its reply, even if they came from a device whose clock runs fast.
    createdAt: new Date(Math.max(Date.now(), (exchanges.at(-1)?.at ?? 0) + 2)).toISOString(),
    date: getToday(),
  });
  await enqueue({ kind: "coach", subject: id, playbook: playbook ?? (left ? "none" : undefined) });
}

export function askForReply(messageId: string): Promise<void> {
  return enqueue({ kind: "coach", subject: messageId });
}

export function stopReplies(): Promise<void> {
  return amendRequests(({ kind, problem }) => kind === "coach" && !problem, {
    problem: { code: "stopped", message: "" },
  });
}

export async function clearConversation(): Promise<void> {
  await clearCoachMessages();
  await Promise.all([playbookLeftAt.set(null), plansSetAside.set([])]);
}

export async function reportReply(messageId: string, reason: string): Promise<void> {
  await api("POST", "/ai/report", { body: { messageId, reason: reason.trim() || undefined } });
}

/** Derived, so that two taps or two devices make one plan. */
export function planIdOf(message: CoachMessage): string {
  return `${message.id}:plan`;
}

/** A decision on a plan ends the method that led to it. */
async function endMethodAt(message: CoachMessage): Promise<void> {
  const latest = exchangesOf(getRecords("CoachMessage")).at(-1);
  if (latest?.reply?.id === message.id) await playbookLeftAt.set(latest.id);
}

export async function setPlanAside(message: CoachMessage): Promise<void> {
  await Promise.all([plansSetAside.update((ids) => [...ids, message.id]), endMethodAt(message)]);
}

export async function commitToPlan(message: CoachMessage, offer: PlanOffer): Promise<void> {
  const today = getToday();
  await saveRecord("Plan", {
    ...offer,
    id: planIdOf(message),
    messageId: message.id,
    createdOn: today,
    // A plan taken up late still gets a day to be tried.
    checkOn: offer.checkOn > today ? offer.checkOn : shiftDay(today, 1),
  });
  await endMethodAt(message);
}

export function answerPlan(plan: Plan, outcome: Outcome | null): Promise<Plan> {
  return saveRecord("Plan", { ...plan, outcome });
}

/** A goal's answer is kept in the reflection of the night after it was set. */
export function answerGoal(nightAfter: Reflection, outcome: Outcome | null): Promise<Reflection> {
  return saveRecord("Reflection", { ...nightAfter, goalOutcome: outcome });
}
