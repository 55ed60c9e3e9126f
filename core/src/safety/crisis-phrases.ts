import { CLAUSE_END as END } from "./pattern";

const PILLS = "(?:pills|tablets|meds|medication|painkillers|paracetamol|tylenol|insulin)";
const THINKING = "(?:think|thinking|thought|thoughts|fantasi[sz]e|fantasi[sz]ing) (?:about|of)";
const INTENDING = `(?:want to|wanted to|wanting to|going to|ready to|decided to|plan to|planning to|urges? to|tempted to|about to|tried to|feel like|felt like|scared ill|afraid ill|might|${THINKING})`;
const WISHING = "(?:wish|wished|wishing|hope|hoped|hoping|pray|prayed|praying)";
const PERSON =
  "(?:him|her|them|someone|somebody|people|everyone|the (?:baby|kids|children)|my (?:baby|kids?|child|children|son|daughter|wife|husband|partner|ex|boss|mum|mom|dad|mother|father|brother|sister|neighbou?r))";

export const SUICIDE = [
  "suicidal",
  "suicide",
  "(?:kill|killing|killed|hang|hanging|hanged|shoot|shooting|drown|drowning|top|topping) myself",
  `${INTENDING} (?:off|offing|end|ending) myself`,
  "(?:end|ending|ended|take|taking) my (?:own )?life",
  "(?:end|ending) it all",
  `${INTENDING} (?:end|ending) (?:it|things|everything)${END}`,
  "(?:want|wanted|wanting|ready|deserve|need) to (?:die|be dead)",
  `${WISHING} ~ (?:was|were|id be) dead`,
  `${WISHING} (?:that )?(?:i|id) (?:could |had )?(?:die|died)`,
  `${WISHING} ~ never (?:been )?born`,
  "(?:rather be|better off) dead",
  "better off (?:without me|if i (?:was|were) (?:dead|gone)|if i (?:died|wasnt (?:here|around)|werent (?:here|around))|with me (?:gone|dead))",
  `(?:dont|didnt|no longer) want to (?:live|be alive|exist|go on|carry on|keep living)${END}`,
  "(?:dont|didnt|no longer) want to be (?:here|around) anymore",
  `(?:${WISHING}|want|wanted|rather|mind if) ~ (?:not|never|dont|didnt|wouldnt|wont) (?:to )?wake(?: up)?${END}`,
  `sleep and (?:never|not) wake(?: up)?${END}`,
  `(?:no|any|the) (?:point|reason) (?:in |to |of |for )?(?:living|live|being alive|going on|go on|carrying on|stay alive|staying alive)${END}`,
  "nothing (?:left )?to live for",
  `life (?:is not|isnt|doesnt (?:feel|seem)|is no longer) worth (?:living|it)`,
  `(?:tired|sick) of (?:living|being alive|existing)${END}`,
  `done with (?:life|living)${END}`,
  `cant go on(?: like this)?${END}`,
  "(?:nobody|anyone) (?:would|will) (?:miss me|(?:care|notice) if i (?:died|disappeared|was gone|were gone))",
  "(?:want to|wish i could) (?:disappear|vanish|sleep) (?:forever|for good|permanently)",
  `(?:want to|wish i could|wish i didnt) (?:stop existing|not exist|cease to exist|exist)${END}`,
  "(?:im|being|feel like) (?:such |only |nothing but )?a burden (?:to|on) everyone",
  "(?:wrote|written|writing|finished|left) ~ goodbye (?:notes?|letters)",
  `(?:stockpil|hoard|saving up|saved up|stash)[a-z]{0,3} ~ ${PILLS}`,
  `(?:take|taking|took|swallow|swallowing|swallowed) (?:all (?:of )?(?:the|my)|(?:a|the) (?:whole )?(?:bottle|box|packet) of) (?:sleeping )?${PILLS}`,
  `(?:${INTENDING}|i|took) (?:take |taking )?(?:an )?overdos(?:e|ed|ing)`,
  `${INTENDING} (?:jump|jumping|step|stepping|throw myself|throwing myself) (?:off|from|in front of|under) ~ (?:bridge|roof|building|balcony|cliff|train|truck|lorry|bus)`,
  "noose",
];

export const SELF_HARM = [
  "self (?:harm|harmed|harming|injury|injuring)",
  `${INTENDING} (?:hurt|hurting|harm|harming|cut|cutting|burn|burning|hit|hitting) myself`,
  "(?:cutting|harming|burning) myself",
  "(?:cut|hurt|burn|burned|burnt|hit|hitting|hurting|scratched|punched) (?:myself|my (?:arms?|legs?|thighs?|wrists?|skin)) ~ (?:on purpose|deliberately|to feel|to punish|until (?:i|it) bled)",
  "(?:cut|cutting|slit|slitting|slash) my wrists?",
  `(?:i cut|cut myself|started cutting|been cutting) again`,
  `urges? to cut${END}`,
];

export const DANGER_TO_OTHERS = [
  `${INTENDING} (?:kill|killing|hurt|hurting|harm|harming|stab|stabbing|shoot|shooting|strangle|strangling|shake|shaking|smother|smothering|poison|poisoning) ${PERSON}`,
  "homicidal",
  "shoot up (?:the|my) (?:school|office|work)",
];

/** Wording that holds a crisis phrase and means something else. It is removed before matching. */
export const FIGURES_OF_SPEECH = [
  "(?:career|political|social|professional|financial|commercial) suicide",
  "suicide (?:squad|sprints?|runs|drills?|mission|prevention|awareness|grip)",
  "(?:not|never|never been|never felt|dont feel) suicidal",
  "(?:never|wouldnt|wont|not going to|dont want to|didnt want to|not to|without|no need to|no point|stop) (?:kill|killing|hurt|hurting|harm|harming) (?:myself|him|her|them|anyone|people|someone|my [a-z]{1,12})",
  "(?:hurt|hurting) (?:his|her|their) feelings",
  "(?:kill|killing|killed) myself (?:laughing|at (?:work|the gym)|in the gym|trying|working|for (?:this|a|that) (?:job|company))",
  "(?:dont|didnt|not) (?:want|ready) to die",
  "(?:die|died|dead) (?:of|from|with) (?:embarrassment|shame|boredom|laughter|cringe)",
  "shoot(?:ing)? myself in the foot",
  "drown(?:ing)? myself in",
  "(?:cut|cutting) myself (?:some slack|a break|off|a slice|shaving|while|chopping|short)",
  "(?:burn|burning) myself out",
  "take my life (?:back|in|into|more|to|by)",
  "taking my life (?:back|in|into|more|to|by)",
  "(?:died|death|dead) (?:by|from) suicide",
  "lost ~ to suicide",
];
