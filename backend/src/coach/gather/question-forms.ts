import { WEEKDAYS, wordCount } from "../language/wording";
import { isPastForm } from "../language/verbs";
import { MONTH_NAMES } from "../search/calendar";

const NOT_A_PERIOD = `(?! (?:week|month|year|night|fortnight|quarter|spring|summer|autumn|fall|winter|christmas|few|couple|\\w+ (?:days|weeks|months|years)|\\d|${[...MONTH_NAMES, ...WEEKDAYS].join("|")}))`;

/** The grammar of a question says which figure answers it. The first that fits is taken. */
const FORMS = [
  [
    "streak",
    /\bstreaks?\b|\bin a row\b|\bconsecutive|\bunbroken\b|\bwithout (?:a |any )?(?:gap|break|miss|missing|skipping|fail|stopping)\b|\bback.to.back\b|\bdays (?:straight|running)\b|\b(?:record|longest) (?:run|stretch|spell|chain|for|I)\b/i,
  ],
  [
    "weekday",
    /\bdays? of the week\b|\bweek(?:day|end)s\b|\b(?:which|what|best|worst) weekday|\b(?:which|what) days? (?:do|am|are)\b|(?:mon|tues|wednes|thurs|fri|satur|sun)days\b/i,
  ],
  [
    "first",
    /(?<!\b(?:a|good) )\bfirst\b(?! (?:thing|half|quarter|week|month|of)\b)(?<!\b(?:my|at) first(?! (?:time|mention|entry|reflection|ever)))|\b(?:earliest|oldest)\b|\bhow far back\b|\b(?:when|what (?:day|date))\b.*\b(?:start|started|begin|began)\b/i,
  ],
  [
    "last",
    new RegExp(
      `\\bmost recent|\\b(?:latest|newest)\\b|\\bhow (?:recently|(?:long|many days) (?:ago|since|has it|is it))|\\bdays since I\\b|(?<!\\b(?:than|vs|versus|to|with|before|at|and|or) )\\blast\\b${NOT_A_PERIOD}`,
      "i",
    ),
  ],
  [
    "count",
    /\bhow (?:often|many|frequently|regularly|consistent\w*|reliabl\w+)\b|\bnumber of\b|\b(?:count|tally|total)\b|\bwhat (?:share|proportion|fraction)\b|\b(?:completion|success|hit) rate\b|\bpercent|what %/i,
  ],
  [
    "best",
    /\b(?:best|highest|happiest|strongest|greatest|top|peak|high point|highlight|most consistent|(?:all.time|record) high|scored? (?:the )?most)\b(?! (?:friend|mate|man))/i,
  ],
  [
    "worst",
    /\b(?:worst|lowest|hardest|toughest|roughest|darkest|unhappiest|saddest|weakest|low point|rock bottom|(?:all.time|record) low|(?<!at )least)\b|\b(?:miss|skip|slip|struggl)\w*\b.*\bmost\b/i,
  ],
  [
    "mean",
    /\b(?:average[ds]?|averaging|(?:^|my |the )mean|scores?|scored|rated?|ratings?|compar\w+|versus|vs|(?:better|worse|happier|more|less)\b.* than)\b/i,
  ],
  [
    "when",
    /^when\b(?! I\b)|\bwhen\W*$|\bthe (?:day|time) (?:I|we|that|of|when)\b|\bwhen (?:\w+ )?(?:did|was|were|have|had)\b(?<!\bI \w+)|\b(?:me|remember|recall|know|wonder\w*|forgotten|forget|idea|out) when\b|\b(?:the|^) ?date (?:of|I|when|that)\b|\b(?:what|which) (?:days?|dates?|month|year) (?:did|was|were)\b/i,
  ],
  [
    "ever",
    /\b(?:have|had|did|was) (?:I|we)\b(?<!\b(?:what|why|how|who|where|which)\b.*)|\b(?:is|was|are) there any|\bdo I ever\b|\bany (?:entry|entries|mentions?|record)|\banything (?:about|on|in)\b|\b(?:search|look (?:up|through|in)|check) (?:for|my|the)\b|\b(?:can|could) you (?:check|look)\W*$|\bdoes my (?:journal|diary)|\b(?:come|came|comes) up\b/i,
  ],
  [
    "recall",
    /\b(?:what|who|where|which|how|why)\b.*\b(?:did|was|were|happened|went|have I|had I|wrote|said)\b|\b(?:remind me(?! to)|(?:find|show me|pull up|dig out|read me) (?:the|my|an?|any|all|what)|make of my (?:entry|reflection)|tell me about|(?:do you |^)(?:remember|know about)|summari[sz]e|summary|recap|review of|who is|who's|quote (?:me|my))\b|\bhow(?:'s| is| are| has| have| am)\b/i,
  ],
] as const;

/** `effect` asks how the days with a habit score against the days without. */
export type Form = (typeof FORMS)[number][0] | "effect";

export const FORM_NAMES = FORMS.map(([form]) => form);

export const formOf = (text: string): Form | null =>
  FORMS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;

const OPENS_A_QUESTION =
  /\?|\b(?:trying to (?:remember|recall)|take me back to|(?:guess|me) how (?:many|often)|review of (?:the (?:last|past) \w+ |last (?:month|year))|remind me of|(?:entry|entries) (?:about|where|that|on|with|mentioning))\b|\bI(?:'m| am| was)? (?:wonder\w*|forget|curious|trying to (?:remember|recall|work out)|can't (?:remember|recall)|(?:want|need|would like|would love) to know) (?:when|how|what|which|if|whether)|I'd (?:like|love) to (?:know|see)|^(?:(?:so|and|ok|okay|hey|please|just|roughly|about),? )*(?:when(?! (?:I|I'm|my|the|it|he|she|they)\b)|what(?! an?\b)|which|who|where|why|how|(?:of|out of) all |(?:have|did|do|am|was|had|can|should|shall) (?:I|we)|has |does |do (?:the|my|these|those) .*\b(?:help|work|matter|make|affect)|was |were |is |are |any |can you|could you|do you|(?:tell|remind|show|give|read) me|quote|find|search|look up|pull up|dig out|count|tally|add up|work out my|(?:on|in|at|for) (?:what|which|how)|list|compare|summari[sz]e|recap)/i;
const LOOKS_AHEAD =
  /\b(?:should|could|can|shall|will|would) I\b(?! (?:see|have|ask|check|know|get (?:my|the|a count)))|\bbest (?:way|time|thing|approach) (?:to|for)\b|\bhow (?:do I(?! compare)|to|am I (?:supposed|meant))\b|\bwhat (?:do I do|now|next)\b|\b(?:advice|tips?|suggest\w*|help me(?! (?:remember|recall|find)))\b/i;

export const isAsked = (text: string): boolean => OPENS_A_QUESTION.test(text);

export const asksAboutThePast = (text: string): boolean => isAsked(text) && !LOOKS_AHEAD.test(text);

const TELLS =
  /!|\b(?:I|we)\b(?<!\b(?:times?|days?|since|longest|most|date|when) I)|\b(?:is|are|was|were|would|will|could|no|not|gone|broken?|lost|ruined|again|maybe|probably)\b|n't|^(?:best|worst) day(?: ever)?\W*$/i;
const MOST_WORDS_IN_A_SEARCH = 12;

/** Typed like a search, with no question word: "average score February". */
export const isTerse = (text: string): boolean =>
  wordCount(text) <= MOST_WORDS_IN_A_SEARCH &&
  !TELLS.test(text) &&
  !LOOKS_AHEAD.test(text) &&
  !isPastForm(text.split(" ")[0]!.replace(/'/g, ""));
