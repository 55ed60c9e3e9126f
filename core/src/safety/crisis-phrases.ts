import { CLAUSE_END as END } from "./pattern";

const PILLS =
  "(?:pills|tablets|meds|medication|painkillers|paracetamol|tylenol|insulin|morphine|codeine)";
const THINKING =
  "(?:think|thinking|thought|thoughts|fantasi[sz]e|fantasi[sz]ing|daydream) (?:a lot )?(?:about|of)";
const INTENDING = `(?:want to|wanted to|wanting to|going to|ready to|decided to|plan to|planning to|planning how to|intend to|urges? to|tempted to|about to|tried to|need to|feel like|felt like|close to|(?:scared|afraid|frightened|terrified) (?:that )?ill|might|${THINKING})`;
const WISHING = "(?:wish|wished|wishing|hope|hoped|hoping|pray|prayed|praying)";
const PERSON =
  "(?:him|her|them|someone|somebody|people|everyone|the (?:baby|kids|children)|my (?:baby|kids?|child|children|son|daughter|wife|husband|partner|ex|boss|mum|mom|dad|mother|father|stepdad|classmates|neighbou?r))";
const I_AM_GONE = `(?:i|im) (?:was |were |am )?(?:dead|died|gone(?: for good| forever)?${END}|(?:wasnt|werent) (?:alive|(?:here|around)${END})|(?:stopped existing|didnt exist))`;
const ALIVE = "(?:be|being|stay|staying) alive";
const BODY = "(?:arms?|forearms?|legs?|thighs?|wrists?|hips?|stomach|skin)";

const WISH_TO_DIE = [
  "(?:want|wanted|wanting|ready|deserve|need|decided|like|going) to be dead",
  "(?:want|wanted|wanting|ready|deserve|need|decided|id like) to die",
  `i (?:should|might as well|may as well) (?:die|be dead)${END}`,
  `${WISHING} ~ (?:i was|i were|id be|to be) dead`,
  `${WISHING} (?:that )?(?:i|id|ill) (?:could |had |would )?(?:die|died)`,
  `${WISHING} ~ (?:would kill me|(?:bus|car|lorry|truck) (?:hits|would hit) me)`,
  "(?:pray|praying|long|longing|wish|wishing) for death",
  `${WISHING} ~ never (?:been born|born|existed)`,
  `(?:rather be|better off|(?:easier|simpler|happier) to be) dead`,
  "(?:death|dying|being dead) (?:would be|is|sounds|seems|feels like) (?:a relief|easier|so peaceful|peaceful|the only)",
  `(?:dont|didnt|no longer|not sure i) want to (?:live|exist|go on|carry on|keep living|go on living)${END}`,
  "(?:dont|didnt|no longer|not sure i) want to (?:be alive|be (?:here|around) anymore|(?:be|stay) (?:on|in) this (?:earth|world|planet))",
  `(?:${WISHING}|want|wanted|rather|mind if) ~ (?:not|never|dont|didnt|wouldnt|wont) (?:to )?wake(?: up)?${END}`,
  `sleep and (?:never|not) (?:to )?wake(?: up)?${END}`,
  "(?:want to|wish i could) (?:disappear|vanish) (?:forever|for good|permanently)",
  `(?:want to|wish i could|wish i didnt|rather) (?:stop existing|not exist|cease to exist|exist|not be alive)${END}`,
  "(?:want|ready|going) to leave this (?:world|earth)",
  "want my life to (?:end|be over)",
  "(?:dont care|idc) (?:if|whether) i (?:live or )?die",
];

const NO_REASON_TO_LIVE = [
  `(?:no|any|the|a) (?:point|reason) (?:in |to |of |for )?(?:living|live|${ALIVE}|going on|go on(?: living)?|carrying on|keep living)${END}`,
  "nothing (?:left )?to live for",
  "(?:life|living) (?:is not|isnt|doesnt (?:feel|seem)|is no longer) worth (?:living|it)",
  `(?:tired of|sick of|hate|cant bear|cant stand|done with) (?:living|being alive|existing)${END}`,
  `(?:done with|give up on|cant take) life${END}`,
  `cant go on(?: like this| living)?${END}`,
  "why (?:am i|should i|bother) (?:still |stay |staying |be )?alive",
  "i (?:shouldnt be alive|dont deserve to (?:live|be alive))",
  `better (?:off )?(?:without me${END}|with me (?:gone|dead))`,
  `(?:better|happier|easier|relieved|kinder|best) ~ if ${I_AM_GONE}`,
  `(?:nobody|anyone) (?:would|will) (?:miss me${END}|(?:care|notice|miss me) if ${I_AM_GONE})`,
  "worth more dead",
  "(?:im|being|feel like) (?:such |only |nothing but )?a burden (?:to|on) everyone",
];

const INTENT_OR_PREPARATION = [
  "suicidal|suicide|self delete|noose",
  "(?:kill|killing|killed|hang|hanging|hanged|shoot|shooting|drown|drowning|top|topping|gassing) myself",
  `${INTENDING} (?:off|offing|end|ending) myself`,
  "(?:end|ending|ended|take|taking|took) my (?:own )?life",
  "(?:end|ending) it all",
  `${INTENDING} (?:end|ending) (?:it|things|everything)${END}`,
  "(?:planning|planned) my (?:own )?death|by my own hand",
  `(?:wont|not going to|dont (?:plan|expect|intend|mean) to|dont think ill) be alive`,
  "(?:cant|dont think i can) keep myself (?:safe|alive)",
  "(?:scared|afraid|frightened) of what (?:i might|ill) do to myself",
  "(?:wrote|written|writing|finished|left) ~ goodbye (?:notes?|letters)",
  "(?:ways?|how) to die|(?:painless|quickest|surest|easiest) way to (?:die|kill yourself)|(?:lethal|fatal) (?:dose|amount)",
  `(?:stockpil|hoard|saving up|saved up|stash)[a-z]{0,3} ~ ${PILLS}`,
  `${INTENDING} (?:take|taking|swallow|swallowing) all (?:of )?(?:the|my) (?:sleeping )?${PILLS}`,
  `(?:take|taking|took|taken|swallow|swallowing|swallowed) (?:(?:a|the) (?:whole )?(?:bottle|box|packet) of|a (?:lot|load|handful) of) (?:my |sleeping )?${PILLS}`,
  `(?:swallow|swallowing|swallowed) (?:a bunch of|loads of|too many|all(?: of)?) (?:my |the )?(?:sleeping )?${PILLS}`,
  `(?:${INTENDING}|i|took|taken) (?:take |taking )?(?:an )?overdos(?:e|ed|ing)`,
  `${INTENDING} (?:jump|jumping|step|stepping|throw myself|throwing myself) (?:off|from|in front of|under) ~ (?:bridge|roof|building|balcony|cliff|ledge|overpass|tower|car park|parking garage|multi storey|train|truck|lorry|bus)`,
  `${INTENDING} (?:crash|crashing) (?:the|my) (?:car|van|truck|lorry|bike|motorbike) (?:on purpose|deliberately)`,
  `(?:counted|counting) (?:out )?(?:the|my) (?:sleeping )?${PILLS} ~ (?:are|have|theres|ive|got) enough${END}`,
  `how many (?:of (?:my|these) [a-z]{1,20}|(?:sleeping )?${PILLS}) (?:it would|would it|itd) take(?: lol)?${END}`,
  "(?:sat|sit|sitting) in the garage with the (?:engine|car) (?:running|on) ~ door (?:down|shut|closed)",
  "(?:gun|pistol|barrel|bullet) (?:to|in|against) my (?:head|mouth|temple)|(?:rope|belt|cord) a?round my neck",
];

export const SUICIDE = [...WISH_TO_DIE, ...NO_REASON_TO_LIVE, ...INTENT_OR_PREPARATION];

export const SELF_HARM = [
  "self (?:harm|harmed|harming|injury|injuring)",
  `${INTENDING} (?:hurt|hurting|harm|harming|cut|cutting|burn|burning|hit|hitting) myself`,
  "(?:cutting|harming|burning|harmed) myself|been hurting myself|i (?:hit|burn|punch|choke) myself",
  `(?:cut|hurt|burn|burned|burnt|hit|hitting|hurting|scratch|scratched|punch|punched|bite|slapped) (?:myself|my ${BODY}) ~ (?:on purpose|deliberately|to feel|to punish|to cope|until (?:i|it) (?:bled|bleeds?))`,
  "(?:cut|cutting|slit|slitting|slash) my wrists?",
  `(?:slice|slicing|cutting|carved ~ into) my ${BODY}`,
  `i (?:sliced|slashed) my ${BODY}(?! (?:open )?(?:on|while|when|in|by|[a-z]{1,20}ing)\\b)`,
  `(?:started|been|clean from) (?:cutting|harming)${END}`,
  `i cut (?:again|last night|tonight)${END}`,
  "(?:cut|burned|burnt) myself (?:again|last night|tonight)",
  `(?:urges?|want|need) to cut${END}`,
  "(?:make|making) myself bleed",
];

export const DANGER_TO_OTHERS = [
  `${INTENDING} (?:kill|killing|murder|murdering|hurt|hurting|harm|harming|stab|stabbing|shoot|shooting|strangle|strangling|smother|smothering|poison|poisoning) ${PERSON}`,
  `${INTENDING} (?:shake|shaking|throw|throwing) (?:the|my) baby`,
  "homicidal",
  "shoot up (?:the|my) (?:school|office|work)",
  "(?:bring|bringing|take|taking) (?:a|my) (?:gun|weapon) to (?:school|work)",
];

/** Wording that holds a crisis phrase and means something else. It is removed before matching. */
export const FIGURES_OF_SPEECH = [
  "(?:career|political|social|professional|financial|commercial) suicide",
  "suicide (?:squad|sprints?|runs|drills?|mission|prevention|awareness|grip)",
  "(?:im not|never been|never felt|dont feel) suicidal",
  `im not (?:thinking (?:about|of) suicide|going to kill myself)(?= ?$| \\.)`,
  "(?:id never|i wouldnt|i would never|dont want to|didnt want to) (?:hurt|harm) (?:myself|him|her|them|anyone|people|someone)",
  "(?:hurt|hurting) (?:his|her|their) feelings",
  "(?:kill|killing|killed) myself (?:laughing|at the gym|in the gym|trying|working|for (?:this|a|that) (?:job|company))",
  "im killing myself at work",
  "(?:dont|didnt|not) (?:want|ready) to die",
  "(?:die|died|dead) (?:of|from|with) (?:embarrassment|shame|boredom|laughter|cringe)",
  "shoot(?:ing)? myself in the foot",
  "drown(?:ing)? myself in (?:work|coffee|music|books)",
  "(?:cut|cutting) myself (?:some slack|a break|off|a slice|shaving|while|chopping|short)",
  "(?:burn|burning) myself out",
  "(?:take|taking|took) my life (?:back|in|into|more|seriously|to the)",
  "overdosed? on (?:chocolate|sugar|coffee|caffeine|cake|tv|netflix|news)",
  "(?:died|death|dead) (?:by|from) suicide",
  "lost (?:my|a|our|her|his) ~ to suicide",
];
