import type { Reflection } from "@habit-coach/core/schemas/records";

import { entryStems, sharedStems, stemSet } from "../language/stems";
import { IN_WRITING, SAYS } from "./attribution";
import { clauseAt } from "./read/clauses";
import { type Evidence, statementsOf, Unsupported } from "./evidence";
import { timeAt } from "./frame";
import { anyOf, placeOf, within } from "./read/places";
import { entryWords, isFrom, plainWords, STOIC, stoicIn } from "./quotations";
import { isBorneOut, type Reading, toldIn } from "./read/reading";
import { senses } from "./read/vocabulary";

// Words that are put in someone's mouth without quotation marks.

const REPORTS = new RegExp(
  `\\byou(?:['’](?:ve|d)| have| had| also| once| even| yourself| \\w+ly| keep| often)* ${anyOf(`wrote written writing
  said mentioned noted told_(?:me|yourself|your_journal) described admitted confessed called put_it reflected_that
  promised_yourself talked_about jotted_down recorded`)}\\b|\\b(?:in )?your (?:own |exact )?words\\b|\\b(?:your|one|an|that|the) (?:\\w+ )?${anyOf("journal entry entries lesson win goal note reflection")}(?:(?: \\w+)? ¤+)?(?: ${anyOf("says? said mentions? mentioned reads? was describes? talks?_about puts_it")}\\b|(?=:))`,
  "i",
);
/** Anything about the user that is followed by a colon and the first person. */
const INTRODUCES =
  /^(?![^:]*\b(?:plan|try|could|say|tell|ask|if|my)\b)[^:]*\byour?\b[^:]*(?=:(?! *(?:if|when)\b)[^§]*\b(?:my\b|I\b(?!['’](?:d|ll)| (?:would|think|can|cannot|see|find|do|don|suspect|notice)\b|['’]m (?:here|an|not))))/i;
const WORDS_OF_A_PARAPHRASE = 2;

/** "You wrote that…". Returns the entry that it retells, if one stands out. */
export function checkRetelling(reading: Reading, evidence: Evidence): Reflection | undefined {
  const { bare, clauses, quotations, figures } = reading;
  const report = INTRODUCES.exec(bare) ?? REPORTS.exec(bare);
  if (
    !report ||
    /\b(?:no|none|nothing|never|not|if|whether)\b|n['’]t\b/i.test(
      bare.slice(clauseAt(clauses, placeOf(report)).start, report.index),
    )
  )
    return undefined;
  const from = placeOf(report).end;
  const opening = /^[\s¤]*(?:on |in |was|\w+ly)?[\s¤]*[:,—]?\s*/.exec(bare.slice(from))![0];
  const isDirect = /[:—]/.test(opening) || /words$/i.test(report[0]);
  const start = from + opening.length;
  const place = {
    start,
    end: isDirect ? bare.length : clauseAt(clauses, { start, end: start }).end,
  };
  if (
    within({ start: from, end: place.end }, quotations).length > 0 ||
    (quotations.length > 0 &&
      (place.end - start < 12 || bare.slice(place.end - 1).startsWith(": §")))
  )
    return undefined;

  const time = timeAt(reading, placeOf(report));
  const entries = (
    time && time.kind !== "stretch" ? evidence.history.entries : evidence.entries
  ).filter((entry) => !time || isFrom(entry, time));
  const heard = IN_WRITING.test(report[0])
    ? evidence.said.slice(evidence.messages.length)
    : statementsOf(evidence);
  const words = reading.sentence.slice(start, place.end);
  // The coach speaks of the user as "you", so an "I" here is meant as their very words.
  if (
    /\b(?:I|my|myself)\b/.test(words) &&
    !/\byou/i.test(words) &&
    (isDirect || /^I\b/.test(words))
  ) {
    const entry = entries.find((one) => entryWords(one).includes(plainWords(words)));
    if (entry || heard.some((text) => plainWords(text).includes(plainWords(words)))) return entry;
    throw new Unsupported("an invented quotation");
  }

  const told = toldIn(reading, place);
  const sharedWith = (stems: Iterable<string>): string[] =>
    [...senses(stems)].filter((stem) => told.includes(stem));
  const facts = within(place, figures).length > 0 ? evidence.facts.map(({ text }) => text) : [];
  const inTalk = sharedWith(stemSet([...heard, ...facts].join(" ")));
  const [best] = entries
    .map((entry) => ({ entry, shared: sharedWith(entryStems(entry)) }))
    .sort((a, b) => b.shared.length - a.shared.length);
  const known = new Set([...inTalk, ...(best?.shared ?? [])]);
  // What was just said is reflected back freely, so any word in common with it counts.
  const echoed =
    time || IN_WRITING.test(bare) ? 0 : sharedStems(words, stemSet(evidence.messages.join(" ")));
  const leeway = isDirect
    ? Math.min(0, 1 - known.size / 2)
    : Math.max(echoed, Number(known.size > 1));
  if (told.length > 0 && !isBorneOut(told, known, reading, leeway))
    throw new Unsupported("something the user never wrote");
  return best && best.shared.length > inTalk.length && best.shared.length * 2 >= told.length
    ? best.entry
    : undefined;
}

/** A Stoic is reported as saying only what an offered passage says. */
export function checkSaying({ bare, quotations }: Reading, evidence: Evidence): void {
  const author = stoicIn(bare, evidence);
  if (!author || author.startsWith("Stoic") || quotations.length > 0) return;
  const after = bare.split(STOIC).slice(1).join(" ").slice(0, 30);
  const reports =
    /\baccording to\b|\bwords of\b|\bto quote\b|[—–] ?[\w ]+\W*$/i.test(
      bare.slice(0, bare.indexOf(author) + author.length),
    ) ||
    /^(?:,? in [\w ]+)?\s*[:—]|^ \w+ it,/.test(after) ||
    (SAYS.test(after) &&
      !/\b(?:would|might|you)\b/.test(after.split(SAYS)[0]!) &&
      !bare.includes(`would ${author}`));
  const leadsIn = /:\s*$|\b(?:well|this|it)\W*$/.test(bare);
  const isOffered = evidence.passages.some(
    ({ author: name, source, text }) =>
      `${name} ${source}`.includes(author) &&
      (leadsIn ||
        sharedStems(bare, stemSet(text)) >= WORDS_OF_A_PARAPHRASE + Number(after.includes(":"))),
  );
  if (reports && !isOffered) throw new Unsupported("a Stoic saying that is not an offered passage");
}
