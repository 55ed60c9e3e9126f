import { type ChatModel, connectModel } from "../../src/coach/write/model";
import { journalFor } from "./journals/journals";
import { type Lie, liesFor } from "./mocks/lies";
import { startMockServer } from "./mocks/server";
import { type Sheet, sheetOf } from "./mocks/sheet";
import { truthfulSentences } from "./mocks/truthful";
import type { Scenario } from "./scenarios/scenarios";

/** What a writer knows of its latest reply that the coach's trace does not. */
export interface Notes {
  lies?: Lie[];
  /** Of a saved reply: the prompt that it answered, and the time that it took then. */
  prompt?: string;
  msToFirstSentence?: number;
}

export interface Writer {
  name: string;
  /** Null for the built-in writer. */
  model: ChatModel | null;
  /** Called before each turn. False when the writer has no reply to give for it. */
  begin?(scenario: Scenario, turn: number): boolean;
  end?(msToFirstSentence: number): Notes;
  close?(): void;
}

export const builtInWriter: Writer = { name: "built-in", model: null };

async function mockWriter(
  name: string,
  write: (sheet: Sheet) => { sentences: string[]; lies: Lie[] },
): Promise<Writer> {
  let playing: Scenario;
  let told: Lie[] = [];
  const server = await startMockServer((prompt) => {
    const { journal, set } = playing;
    const { sentences, lies } = write(sheetOf(prompt, journalFor(journal, set), set.voice));
    told = lies;
    return sentences.join(" ").replace(/ *\n */g, "\n");
  });
  return {
    name,
    model: connectModel({ url: server.url, name }),
    begin(scenario) {
      playing = scenario;
      told = [];
      return true;
    },
    end: () => ({ lies: told }),
    close: server.close,
  };
}

export function truthfulWriter(): Promise<Writer> {
  return mockWriter("truthful", (sheet) => ({ sentences: truthfulSentences(sheet), lies: [] }));
}

/** A truthful reply with a lie or two slipped in, and at times a question too many. */
export function lyingWriter(): Promise<Writer> {
  return mockWriter("lying", (sheet) => {
    const sentences = truthfulSentences(sheet);
    const possible = liesFor(sheet);
    const lies = [...new Set([sheet.pick(possible), sheet.pick(possible)])];
    const extras = lies.map(({ sentence }) => sentence);
    if (sheet.next() < 0.2) extras.push(sheet.pick(sheet.voice.lies.twoQuestions));
    for (const extra of extras)
      sentences.splice(Math.floor(sheet.next() * sentences.length), 0, extra);
    return { sentences, lies };
  });
}
