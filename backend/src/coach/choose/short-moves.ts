import { wordsOf } from "@habit-coach/core/words";

const whole = (source: string): RegExp =>
  new RegExp(
    `^(?:(?:${source})(?: (?:please|coach|then|there|again|now|so much|a lot))*(?: |$))+$`,
  );

/** Turns of talk that have a handful of fixed forms. They are matched on lower-case words. */
const SHORT_MOVES = [
  [
    "smaller",
    /\b(?:make (?:it|that|this|the plan) (?:even |a bit |much )?(?:smaller|easier|shorter|simpler)|something (?:smaller|easier))\b|^(?:even |still )?smaller\b|^(?:(?:that|it|thats|this) )?(?:is |feels |seems |sounds )?(?:still )?too (?:much|big|hard|ambitious)(?: for me)?$/,
  ],
  [
    "leave",
    /^(?:(?:ok|okay|no|please|lets|can we|i want to|id like to) )*(?:stop|cancel|quit|leave it|drop it|never ?mind|forget it|not now|maybe later|(?:stop|leave|end|quit) (?:this|the|that)(?: exercise| method)?|(?:talk about )?something else|change the subject)(?: please| for now| thanks)?$/,
  ],
  [
    "vent",
    /\b(?:(?:dont|do not) (?:want|need) (?:any )?(?:advice|a plan|fixing)|just (?:want(?:ed)?|need(?:ed)?) to (?:vent|say it|talk|rant|get it out)|just (?:venting|listen))\b/,
  ],
  [
    "explain",
    /^(?:(?:but|and|ok|okay) )*(?:why(?: is that| that| do you say that)?|how so|(?:how sure are you|are you sure|how do you know)(?: about that| that)?|really|what do you mean(?: by that)?|what does that mean|how does that (?:apply to|help) me|is (?:that|it) (?:any )?(?:good|bad|normal|ok|okay|enough)|tell me more|explain(?: that)?)$/,
  ],
  [
    "greeting",
    whole(
      "(?:hi|hello|hey) (?:im|my name is) (?!(?:so|not|sad|tired|stuck|back|sorry)\\b)\\w+|hi|hello|hey|hiya|howdy|yo|good (?:morning|afternoon|evening)|morning|evening|how are you|what up",
    ),
  ],
  [
    "accept",
    whole(
      "yes|yeah|yep|yup|sure|ok|okay|alright|all right|fine|good|right|cool|nice|great|perfect|deal|agreed|done|good idea|(?:that )?sounds (?:good|great|right|doable)|(?:that|it) (?:works|would work|could work|will work)(?: for me)?|i (?:can|will|could) do (?:that|it)|ill (?:do|try) (?:that|it)|i will|ill try|let do (?:it|that)|i commit|go on|i think so",
    ),
  ],
  [
    "thanks",
    /^(?:(?:ok|okay|great|yes|perfect|good|cool|brilliant|lovely) )*(?:(?:thanks|thank you|thx|cheers|ta)(?: (?!but|how|what|when|why|can|i )\w+){0,8}|that (?:helps|helped|was helpful|is helpful)|bye|goodbye|good ?night|see you(?: \w+)?)$/,
  ],
  [
    "decline",
    /^(?:no|nope|nah|not really|no thanks|i dont think so|(?:no )?(?:that|it) (?:wont|wouldnt|doesnt|will not) work(?: for me)?|(?:no )?i cant(?: do that)?)$/,
  ],
  [
    "unsure",
    /^(?:(?:hmm+|um+|honestly|really|well) )*(?:i (?:really )?(?:dont|do not) know|dont know|(?:i am |im )?not sure|(?:i have )?no idea|dunno|idk|maybe|nothing|you tell me|hmm+|i guess)(?: really| yet)?$/,
  ],
] as const;

export type ShortMove = (typeof SHORT_MOVES)[number][0];

export const isShortMove = (move: string): move is ShortMove =>
  SHORT_MOVES.some(([name]) => name === move);

const ASKS_FOR_ADVICE =
  /\b(?:what (?:should|can|could|do) i (?:do|try|change|focus|work)|what should i|what (?:do|would) you (?:suggest|recommend|advise|do)|tell me what to do|(?:any|some|your|need|want|give me) (?:\w+ )?(?:advice|tips?|suggestions?|ideas)|give me (?:a plan|(?:one|some) ?thing)|help me (?:to )?(?:stop|quit|sleep|focus)|where (?:should|do) i (?:start|begin)|how (?:do|can|could|should) i|how am i (?:supposed|meant)|best way to|^(?:(?:anything|what) else|(?:ok |okay |yes )?(?:but )?how)$)\b/;

export function shortMoveOf(text: string): ShortMove | null {
  const words = wordsOf(text).join(" ");
  if (words === "") return /[👍👌✅]/u.test(text) ? "accept" : "unsure";
  if (words.length > 200) return null;
  if (/, yes\W*$/i.test(text)) return "accept";
  return SHORT_MOVES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

const BOAST =
  /\b(?:never (?:miss|skip|slip)|(?:haven['’]t|not|didn['’]t) (?:missed|skipped|slipped|miss|skip|slip)|every (?:single )?(?:day|time)(?! I)|perfect|nail(?:ed|ing)|smash(?:ed|ing)|crush(?:ed|ing))\b/i;
const NOT_A_BOAST =
  /\b(?:want|should|need|like to|wish|how|fail|can['’]t|keep|feels?|same|has to|tired|late)\b/i;

/** A claim of an unbroken record, which the log can confirm or correct. */
export const boasts = (text: string): boolean =>
  /\bI\b/i.test(text) && BOAST.test(text) && !NOT_A_BOAST.test(text);

export const asksForAdvice = (text: string): boolean =>
  ASKS_FOR_ADVICE.test(wordsOf(text).join(" "));
