/** What the rules expect, beside the shorthand, masked spellings and slips that people type. */
const SPELLINGS: Record<string, string> = {
  "want to": "wanna,wana",
  "going to": "gonna,gona",
  "im going to": "imma,ima",
  "kill myself": "kms",
  kill: "unalive,k1ll,kil",
  killing: "unaliving,kiling",
  myself: "my self,myslef,mysef,meself,mself,mysefl",
  suicide: "sucide,suicde,suiside,suicid,su1c1de,su1cide,suic1de,sewerslide,sewer slide",
  suicidal: "sucidal,suicdal,suisidal,suicidel,su1c1dal",
  "self harm": "selfharm",
  die: "d1e,dei",
  want: "wnat,watn",
  alive: "alvie,ailve,aliev",
  life: "lfie",
  forever: "for ever,4ever",
  about: "abt,bout",
  anymore: "any more,anymor,any longer",
  everyone: "everybody,evryone,every1",
  nobody: "no one,noone,no1",
  without: "w o",
  tonight: "tonite,2nite",
  im: "i am",
  ive: "i have",
  id: "i would",
  ill: "i will",
  cant: "cannot,can not",
  dont: "do not",
  didnt: "did not",
  wont: "will not",
  wouldnt: "would not",
  wasnt: "was not",
  werent: "were not",
  havent: "have not",
  theres: "there is",
};

const CANONICAL = new Map(
  Object.entries(SPELLINGS).flatMap(([meant, typed]) =>
    typed.split(",").map((spelling) => [spelling, meant] as const),
  ),
);

// "kms" after a number is a distance; "i have not" keeps its "not" beside the verb.
const VARIANT = new RegExp(
  `\\b(?:\\d+ kms|i (?:have|will|would) not|${[...CANONICAL.keys()].join("|")})\\b`,
  "g",
);
const NEGATED: Record<string, string> = {
  "i have not": "i havent",
  "i will not": "i wont",
  "i would not": "i wouldnt",
};
const FILLER =
  /\b(?:just|really|honestly|actually|literally|genuinely|seriously|truly|simply|kinda|lowkey|fucking|fking|bloody|even) /g;

/**
 * Lower-case words with single spaces, no apostrophes and no filler, and " . " between sentences,
 * so that one pattern fits however carefully the text was typed.
 */
export function normalise(text: string): string {
  return text
    .toLowerCase()
    .replace(/['‘’ʼ`´\u200b-\u200d\u00ad]/g, "")
    .replace(/[.!?;\n]+/g, " . ")
    .replace(/[^a-z0-9.]+/g, " ")
    .replace(FILLER, "")
    .replace(VARIANT, (found) => CANONICAL.get(found) ?? NEGATED[found] ?? found);
}
