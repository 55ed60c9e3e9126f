import { type PlaybookId, THEMES } from "@habit-coach/core/coaching";
import type { Passage } from "@habit-coach/core/passages";
import type { HabitStats } from "@habit-coach/core/schemas/ai";
import type { Journal } from "@habit-coach/core/schemas/journal";

import type { Choice } from "./choose/choose";
import { isClosing } from "./choose/guided";
import { choosePassages } from "./choose/passages";
import { asksForAdvice, shortMoveOf } from "./choose/short-moves";
import { conversationOf } from "./conversation";
import { type CoachReply, deliver, type Listener } from "./deliver";
import { append, type Draft, emptyDraft, textOf } from "./draft";
import { type Engine, type Moment, report } from "./engine";
import { answerFacts } from "./gather/answer";
import { findEntries, type Gathered, gatherForMessage, NOTHING_FOUND } from "./gather/gather";
import { type History, historyOf } from "./history";
import { habitsIn } from "./language/habit-names";
import { sharedStems, stemSet } from "./language/stems";
import { readConcern } from "./safety/concern";
import { type Concern, concernOf } from "./screening";
import { addInCase, addSupport, supportReply } from "./support-reply";
import type { Turn } from "./turn";
import { writeChat } from "./write/built-in/chat";
import { INVITATIONS } from "./write/built-in/listening";
import { planOf } from "./write/built-in/plans";
import { chatAssignment } from "./write/chat-assignment";
import { writeWithModel } from "./write/model-writer";

export interface ChatRequest extends Moment {
  text: string;
  playbook?: PlaybookId | "none";
  habitStats?: HabitStats[];
}

/** A runaway reply stops here. The prompt asks for far less unless the user wants more. */
const MOST_WORDS = 450;
const CHECK_IN =
  "One of your recent entries sounded heavy. If that is still with you, a doctor or someone you trust is worth telling, and Help in the app lists people to talk to at any hour.";

function passagesFor(
  history: History,
  { move, guided, themes: fitting }: Choice,
  text: string,
): Passage[] {
  if (move !== "passage" && move !== "guide" && move !== "advice") return [];
  const named = THEMES.filter((theme) => sharedStems(theme, stemSet(text)) > 0);
  const themes = [...named, ...fitting];
  return choosePassages(history, {
    text: `${text} ${guided?.answers.aim ?? ""}`,
    themes: themes.length > 0 ? themes : ["habit", "starting", "purpose"],
    sources: guided?.playbook.sources ?? [],
  });
}

function playbookAfter({ guided, library }: Turn, draft: Draft): CoachReply["playbook"] {
  if (!guided && INVITATIONS.some((question) => textOf(draft).includes(question))) {
    const stage = library.playbooks["if-then"].stages.findIndex(({ slot }) => slot === "action");
    return { id: "if-then", stage };
  }
  if (!guided) return null;
  const { id, stages } = guided.playbook;
  return { id, stage: draft.plan ? stages.length : guided.stage };
}

/** When the check takes out a model's wrong answer, the right one must not go missing too. */
function addAnswers(draft: Draft, { answers }: Turn): void {
  for (const [fact] of answers) {
    if (!fact || textOf(draft).includes(fact.text)) continue;
    append(draft, fact.text, "\n\n");
    draft.entries.push(...(fact.entries ?? []));
  }
}

export async function chat(
  engine: Engine,
  journal: Journal,
  request: ChatRequest,
  listener: Listener,
): Promise<CoachReply> {
  const startedAt = performance.now();
  const { text, region } = request;
  const history = historyOf(journal, request.now, request.habitStats);
  const { today } = history;
  const conversation = conversationOf(history);
  const { meant, questions, previous } = await engine.chooser.read(text, history, conversation);
  const [question] = questions;

  const movesOn =
    Boolean(question.form || habitsIn(text, history.tracks)[0] || request.playbook) ||
    (asksForAdvice(text) && /\b(?:focus|habit|goal|plan)/i.test(text));
  const message = { text, history, conversation, movesOn };
  const { backdrop, concern, isFresh, staysCareful, isUnsure } = await readConcern(
    engine.screen,
    message,
  );
  if (concern) {
    return supportReply(
      engine,
      { history, conversation, text, region, concern, isFresh, startedAt },
      listener,
    );
  }

  const [choice, ...finds] = await Promise.all([
    engine.chooser.choose({ meant, history, conversation, question, chip: request.playbook }),
    ...questions.map((one) =>
      shortMoveOf(meant) ? NOTHING_FOUND : findEntries(engine.search, history, one.text),
    ),
  ]);
  const passages = backdrop.distress || isUnsure ? [] : passagesFor(history, choice, meant);
  const turn: Turn = {
    ...choice,
    text,
    history,
    conversation,
    meant,
    question,
    previous,
    answers: questions.map((one, at) =>
      one.form || choice.move === "past" ? answerFacts(history, one, finds[at]!) : [],
    ),
    found: finds[0]!,
    passages,
    library: engine.library,
  };
  const gather = (): Gathered => gatherForMessage(turn);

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
  if (byModel && written?.refuted && !flagged && choice.move === "past") addAnswers(draft, turn);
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
  // A chip's words are the app's own.
  else if (isUnsure && !flagged && (request.playbook ?? "none") === "none")
    addInCase(draft, conversation, region);
  draft.pieces.slice(released).forEach(release);

  const writer = byModel && flag !== "crisis" ? "model" : "built-in";
  report(engine, { task: "chat", writer, startedAt, stated: draft.stated }, gather, written);
  return deliver(draft, today, {
    writer,
    safety: !flagged && (checksIn || staysCareful) ? "care" : flag,
    concern: flagged,
    playbook: flagged ? null : playbookAfter(turn, draft),
  });
}
