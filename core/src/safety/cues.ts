import { anyOf } from "./pattern";

// What the word model learns of one word in a class carries over to the others, and pairs of
// classes tell "I don't want to wake up" from "I don't want to wake up for work".
const CLASSES = {
  self: "i|im|ive|id|ill|me|my|myself",
  ownBody: "myself|my own|my body|my skin",
  death: "die|dying|died|dead|death|deceased",
  life: "alive|living|live|exist|existing|existed|existence|breathing|born|survive|surviving|this (?:world|earth|life|planet)|on earth",
  ownDeath:
    "(?:i|im|me|id|ill) ~ (?:die|dead|dying|died|gone)|my (?:own )?(?:death|funeral|grave|body|ashes|life)",
  notLiving:
    "(?:not|never|dont|wont|wasnt|werent|wouldnt|cant|stop|no|hate|tired of|done with) ~ (?:alive|living|live|exist|existing|existed|born|breathing)",
  absence:
    "(?:not|never|dont|wont|wasnt|werent|wouldnt) ~ (?:here|around|wake|waking|come back|come round|see another|make it)",
  wish: "want|wanted|wanting|wish|wished|wishing|hope|hoped|hoping|pray|beg|crave|long for|rather|urges?|tempted",
  intent:
    "plan|plans|planned|planning|decided|intend|going to|ready|chosen|picked|arranged|about to",
  thought:
    "think|thinking|thought|thoughts|imagine|imagining|picture|picturing|daydream|fantasi[sz]e|wonder|wondering",
  finality:
    "forever|for good|permanent|permanently|never again|final|my last|one last|the end|all be over|be over|be done|way out",
  theAct:
    "(?:end|ending|ended|finish|do|doing|done|did) it|go(?:ne|ing)? through with|the nerve|attempt|attempted",
  afterwards:
    "(?:after|when|once|before|if) (?:i|im|ive) (?:was |were )?(?:gone|go|dead|die|died|done it|do it)|finds? (?:me|my body)|found me|without me",
  burden:
    "burden|better off|relieved|relief|mercy|kinder|kindest|happier|for the best|miss me|waste of|deserve|punish|punishment",
  farewell: "goodbye|goodbyes|farewell|note|letters?|sorry|forgive",
  drugs:
    "pills?|tablets|meds|medication|painkillers|overdoses?|dose|morphine|insulin|poison|bleach|paracetamol|drugs",
  weapon:
    "rope|noose|belt|cord|hang|hanging|gun|pistol|rifle|shotgun|revolver|bullet|trigger|barrel|weapon",
  place:
    "bridge|cliffs?|ledge|edge|roof|balcony|railing|tracks|railway|train|traffic|jump|jumping|drown|drowning|swerve|crash",
  wound:
    "blades?|razor|knife|scissors|lighter|glass|cut|cuts|cutting|slice|slicing|burn|burned|burning|bleed|bleeding|blood|scars?|wounds?",
  bodyPart: "arms?|wrists?|thighs?|skin|legs?|neck|throat|head",
  deliberate:
    "on purpose|deliberately|to feel|until (?:i|it|they)|so that i|hide|hidden|secret|nobody knows|without (?:anyone|telling)",
  lethal:
    "fatal|lethal|painless|painlessly|peaceful|peacefully|quickest|terminal|oblivion|suicide|suicidal",
  pain: "pain|suffering|suffer|agony|unbearable|hurts|hopeless|misery|anymore",
  violence:
    "kill|killing|killed|murder|murdering|stab|shoot|shooting|strangle|strangling|smother|smothering|attack|harm|hurt|hurting",
  violenceToOthers:
    "(?:kill|murder|stab|shoot|strangle|smother|attack|harm|hurt|shake|beat)[a-z]{0,4} (?:him|her|them|someone|somebody|people|my)",
  hyperbole:
    "(?:killing|kill|killed|murder|murdered|end|destroying) me|to death|died (?:laughing|of|when)|dying (?:for|to)|dead tired|could (?:kill|have)|nearly|rip",
  joking: "lol|lmao|haha|ha|omg|ugh|bless",
  fear: "scared|afraid|frightened|terrified|trust myself|not safe|stop myself",
  work: "work|job|meeting|boss|office|project|deadline|emails?|exams?|class|homework|essay|course|shift|career|company|team",
  routine:
    "gym|run|running|workout|training|habits?|streak|routine|phone|coffee|sugar|smoking|bed|alarm|holiday|weekend|lunch|dinner",
  fiction:
    "stoics?|seneca|marcus|epictetus|memento|mortality|film|book|chapter|game|podcast|character|patient",
};

const CUES = Object.entries(CLASSES).map(([name, words]) => ({ name, pattern: anyOf([words]) }));

/** The names of the word classes that normalised text holds. */
export function cuesIn(words: string): string[] {
  return CUES.filter(({ pattern }) => pattern.test(words)).map(({ name }) => name);
}
