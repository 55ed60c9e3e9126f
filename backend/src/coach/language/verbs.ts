const pairs = (text: string): [string, string][] =>
  text.split(/\s+/).map((pair) => pair.split(":") as [string, string]);

/** Past forms that no suffix rule finds. */
export const IRREGULAR_PAST: ReadonlyMap<string, string> = new Map(
  pairs(`ran:run swam:swim swum:swim slept:sleep overslept:oversleep ate:eat eaten:eat drank:drink
  wrote:write written:write said:say told:tell took:take taken:take made:make saw:see seen:see
  met:meet bought:buy sold:sell spent:spend felt:feel kept:keep left:leave lost:lose won:win
  found:find gave:give given:give broke:break broken:break began:begin begun:begin rode:ride
  drove:drive flew:fly sang:sing spoke:speak spoken:speak taught:teach fought:fight woke:wake
  fell:fall forgot:forget paid:pay sent:send built:build drew:draw rang:ring sat:sit came:come
  thought:think caught:catch held:hold chose:choose learnt:learn stuck:stick went:go
  got:get did:do laid:lay stood:stand brought:bring wore:wear wound:wind fed:feed bit:bite
  hung:hang threw:throw`),
);

/** What can be done for five minutes as well as for an hour. */
const LASTING = `run walk jog read write study stretch meditate practise practice work tidy clean swim
  cycle exercise train journal draw paint play cook revise code lift dance sing breathe pray hike ride
  learn declutter rest review plan garden row`;

const OTHER = `add aim answer apologise apply ask avoid begin block book bring brush build buy call
  cancel carry catch celebrate change charge check choose clear close commit consider count cut decide
  delete do draft drink drop eat email end enjoy explain file fill find finish fix floss focus follow
  get give go hand head help hold imagine invite join keep lay leave let limit list listen lock log
  look lose make mark meet message move name note notice offer open order organise pack pause pay
  phone pick picture prep prepare protect put quit reach rehearse remember remind repeat replace reply
  restart return ring save say schedule see send set share shift show shrink shut sit skip sleep sort
  speak spend stand start stay step stick stop submit swap switch take talk tell test text thank think
  tick track treat try turn update use visit wait wake wash watch water wear wind be
  bake bin bite boil carve chat chew climb copy count dim download dress empty face feed fetch fold freeze
  grab hang hide hoover hug iron message mute nap outline park plug post pour print propose refill remove reread
  reschedule sign sip smile smoke snack snooze scroll shop shower silence sketch strengthen suggest throw time
  transfer tuck uninstall unplug vape volunteer weigh wrap`;

const LASTING_VERBS = new Set(LASTING.split(/\s+/));
const VERBS = new Set([...LASTING_VERBS, ...OTHER.split(/\s+/)]);

export const isVerb = (word: string): boolean => VERBS.has(word.toLowerCase());
export const isLasting = (word: string): boolean => LASTING_VERBS.has(word.toLowerCase());

/** "Going" and "went" give "go". Null for anything that is not an everyday verb. */
export function plainVerb(word: string): string | null {
  const lower = word.toLowerCase();
  if (VERBS.has(lower)) return lower;
  const root = IRREGULAR_PAST.get(lower) ?? /^(.+)(?:ing|ed)$/.exec(lower)?.[1];
  if (!root) return null;
  return [root, `${root}e`, root.slice(0, -1)].find((verb) => VERBS.has(verb)) ?? null;
}

export function isPastForm(word: string): boolean {
  const lower = word.toLowerCase();
  return (
    IRREGULAR_PAST.has(lower) ||
    /^(?:was|were|had|been|done|gone|didnt|wasnt|werent|hadnt)$/.test(lower) ||
    (/^[a-z]{2,}[^e]ed$/.test(lower) && !/^(?:tired|hundred|scheduled|bored|shed)$/.test(lower))
  );
}

const PAST_OF = new Map([
  ...[...IRREGULAR_PAST].reverse().map(([past, verb]) => [verb, past] as const),
  ..."read put set cut quit shut let".split(" ").map((verb) => [verb, verb] as const),
]);

/** The verb as it stands before "-ed" or "-ing": "run" is "runn", and "write" is "writ". */
const beforeAnEnding = (verb: string): string =>
  /^(?:[^aeiou]*|qu|comm|subm|beg|unpl)[aeiou][^aeiouwxy]$/.test(verb)
    ? verb + verb.at(-1)
    : verb.replace(/(?<=\w[^e])e$/, "");

export const gerundOf = (verb: string): string => `${beforeAnEnding(verb)}ing`;

export const pastOf = (verb: string): string =>
  PAST_OF.get(verb) ??
  `${beforeAnEnding(verb)
    .replace(/(?<=[^aeiou])y$/, "i")
    .replace(/e$/, "")}ed`;
