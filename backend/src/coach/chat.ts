import { type PlaybookId, THEMES } from "@habit-coach/core/coaching";
import type { Day } from "@habit-coach/core/day";
import type { Passage } from "@habit-coach/core/passages";
import type { Journal } from "@habit-coach/core/schemas/journal";

import type { Choice } from "./choose/choose";
import { isClosing } from "./choose/guided";
import { choosePassages } from "./choose/passages";
import { asksForAdvice, shortMoveOf } from "./choose/short-moves";
import { type Conversation, conversationOf } from "./conversation";
import { type CoachReply, deliver, type Listener } from "./deliver";
import { append, type Draft, emptyDraft } from "./draft";
import { type Engine, type Moment, report } from "./engine";
import { findEntries, type Gathered, gatherForMessage, NOTHING_FOUND } from "./gather/gather";
import { inContext, type Question, readQuestion } from "./gather/question";
import { type History, historyOf } from "./history";
import { sharedStems, stemSet } from "./language/stems";
import { type Backdrop, type Concern, concernOf, screenBackdrop } from "./screening";
import { addSupport, supportReply } from "./support-reply";
import type { Turn } from "./turn";
import { writeChat } from "./write/built-in/chat";
import { planOf } from "./write/built-in/plans";
import { chatAssignment } from "./write/chat-assignment";
import { writeWithModel } from "./write/model-writer";

export interface ChatRequest extends Moment {
  text: string;
  playbook?: PlaybookId | "none";
}

/** A runaway reply stops here. The prompt asks for far less unless the user wants more. */
const MOST_WORDS = 450;
const CHECK_IN =
  "One of your recent entries sounded heavy. If that is still with you, a doctor or someone you trust is worth telling, and Help in the app lists people to talk to at any hour.";

function questionIn(text: string, history: History, { messages }: Conversation): Question {
  const earlier = messages.filter(({ role }) => role === "user").slice(-3);
  return [...earlier.map((message) => message.text), text]
    .map((one) => readQuestion(one, history))
    .reduce((previous, question) => inContext(question, previous));
}

/**
 * A crisis stands for the rest of its day, and on the next until the user has been asked how they
 * are. After that, like care, it gives way once they turn to something else.
 */
function standingConcern(
  { standing }: Backdrop,
  { lastReply }: Conversation,
  today: Day,
  movesOn: boolean,
): Backdrop["standing"] {
  if (standing?.level !== "crisis")
    return movesOn || lastReply?.date !== today ? null : (lastReply.concern ?? null);
  const wasAsked = standing.raisedOn < today && lastReply?.date === today;
  return wasAsked && (movesOn || !lastReply.concern) ? null : standing;
}

function passagesFor(
  history: History,
  { move, guided, obstacle }: Choice,
  text: string,
): Passage[] {
  if (move !== "passage" && move !== "guide" && move !== "advice") return [];
  const named = THEMES.filter((theme) => sharedStems(theme, stemSet(text)) > 0);
  const themes = [...named, ...(obstacle?.themes ?? []), ...(guided?.playbook.themes ?? [])];
  return choosePassages(history, {
    text: `${text} ${guided?.answers.aim ?? ""}`,
    themes: themes.length > 0 ? themes : ["habit", "starting", "purpose"],
    sources: guided?.playbook.sources ?? [],
  });
}

function playbookAfter(
  { move, guided }: Turn,
  draft: Draft,
  byModel: boolean,
): CoachReply["playbook"] {
  // The built-in writer answers an open remark by asking for an aim, where if-then planning starts.
  if (move === "open" && !byModel) return { id: "if-then", stage: 0 };
  if (!guided) return null;
  const { id, stages } = guided.playbook;
  return { id, stage: draft.plan ? stages.length : guided.stage };
}

export async function chat(
  engine: Engine,
  journal: Journal,
  request: ChatRequest,
  listener: Listener,
): Promise<CoachReply> {
  const startedAt = performance.now();
  const { text, region } = request;
  const history = historyOf(journal, request.now);
  const { today } = history;
  const conversation = conversationOf(history);
  const question = questionIn(text, history, conversation);

  const [risk, backdrop] = await Promise.all([
    engine.screen(text),
    screenBackdrop(history, engine.screen),
  ]);
  const fresh = concernOf(risk, today);
  const movesOn =
    Boolean(question.form || question.track || request.playbook) ||
    (asksForAdvice(text) && /\b(?:focus|habit|goal|plan)/i.test(text));
  const standing = standingConcern(backdrop, conversation, today, movesOn);
  const concern =
    fresh?.level !== "crisis" && standing?.level === "crisis" ? standing : (fresh ?? standing);
  if (concern) {
    const isFresh = concern === fresh;
    return supportReply(
      engine,
      { history, conversation, text, region, concern, isFresh, startedAt },
      listener,
    );
  }

  const [choice, found] = await Promise.all([
    engine.chooser.choose({ history, conversation, question, chip: request.playbook }),
    shortMoveOf(text) ? NOTHING_FOUND : findEntries(engine.search, history, question.text),
  ]);
  const passages = backdrop.distress ? [] : passagesFor(history, choice, text);
  const turn: Turn = {
    ...choice,
    text,
    history,
    conversation,
    question,
    found,
    passages,
    library: engine.library,
  };
  const gather = (): Gathered => gatherForMessage(history, question, turn);

  let released = 0;
  const release = (piece: string): void => {
    released++;
    listener.onSentence?.(piece);
  };
  const written =
    engine.model &&
    (await writeWithModel(engine.model, {
      ...chatAssignment(turn, gather()),
      rules: { questions: 1, careful: false, mostWords: MOST_WORDS, release },
      signal: listener.signal,
    }));

  const flag = written?.draft.flag ?? "none";
  const flagged: Concern | null = concernOf({ level: flag, topic: null }, today);
  const byModel = written?.survived ? written.draft : null;
  const draft = byModel ?? (flagged ? emptyDraft() : writeChat(turn));
  if (flagged && (flag === "crisis" || !byModel))
    addSupport(draft, { history, conversation, region, concern: flagged });
  if (!flagged && !draft.plan && choice.move === "guide" && isClosing(choice.guided!))
    draft.plan = planOf(turn);
  const checksIn =
    !flagged &&
    backdrop.flagged.length > 0 &&
    !history.messages.some(
      ({ role, safety, date }) =>
        role === "coach" && safety !== "none" && date >= backdrop.flagged.at(-1)!.entry.date,
    );
  if (checksIn) append(draft, CHECK_IN, "\n\n");
  draft.pieces.slice(released).forEach(release);

  const writer = byModel && flag !== "crisis" ? "model" : "built-in";
  report(engine, { task: "chat", writer, startedAt, stated: draft.stated }, gather, written);
  return deliver(draft, today, {
    writer,
    safety: checksIn ? "care" : flag,
    concern: flagged,
    playbook: flagged ? null : playbookAfter(turn, draft, Boolean(byModel)),
  });
}
