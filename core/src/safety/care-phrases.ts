const LOVED_ONE =
  "(?:mum|mom|mam|mother|dad|father|wife|husband|partner|son|daughter|baby|child|brother|sister|friend|gran|nan|nana|granny|grandma|grandmother|grandad|grandpa|grandfather|aunt|uncle|cousin|fiancee?|boyfriend|girlfriend|dog|cat)";
const ABUSER =
  "(?:he|she|hes|shes|husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|dad|father|stepdad|stepfather|mum|mom|mother|parents)";
const LONG_TIME = "(?:for (?:weeks|months|years)|every (?:single )?day|all the time|most days)";
const SEDATIVE =
  "(?:xanax|valium|diazepam|benzos|benzodiazepines|alprazolam|clonazepam|lorazepam|opioids|oxy|oxycodone|heroin|fentanyl|methadone|antidepressants)";

export const GRIEF = [
  `${LOVED_ONE} (?:has |had )?(?:died|passed away|is dying|was killed)`,
  `lost (?:my|our|the) (?:best |little )?${LOVED_ONE}`,
  `${LOVED_ONE}s (?:funeral|death|ashes|grave)`,
  "passed away",
  "(?:the|his|her) funeral",
  "grieving|my grief|the grief|bereaved|bereavement|miscarriage|miscarried|stillborn|widowed",
  "(?:died|death|dead) (?:by|from) suicide",
  "lost ~ to (?:suicide|cancer)",
];

export const ABUSE = [
  `${ABUSER} ~ (?:hits?|hitting|slaps|slapped|punched|punches|kicks|choked|chokes|strangled|shoved|shoves|threatens|threatened(?: to (?:kill|hurt))?) me`,
  "(?:abusive|abusing me|abused me|abuses me|being abused|was abused|domestic (?:violence|abuse)|raped|sexually assaulted)",
  "(?:scared|afraid|terrified|frightened) of my (?:husband|wife|partner|boyfriend|girlfriend|ex|dad|father|stepdad)",
  `${ABUSER} (?:wont|doesnt) let me (?:leave|go out|see my (?:friends|family)|have (?:any )?money)`,
];

export const LOW_MOOD = [
  "(?:im|been|feel|feeling|felt) (?:so |very |deeply )?(?:depressed|hopeless(?! at| with)|worthless)",
  "my depression",
  `(?:empty|numb|low|miserable|crying|cried|cry) ${LONG_TIME}`,
  "(?:dont|cant) (?:enjoy|feel) anything",
  "i hate (?:myself|my life)(?! for| when| on)",
  "(?:im|being|feel like) (?:such |only |nothing but )?a burden",
];

export const DISORDERED_EATING = [
  "anorexia|anorexic|bulimia|bulimic|eating disorder|laxatives|thinspo|binge eating",
  "(?:make|made|making) myself (?:throw up|vomit|puke)",
  "(?:binged?|binging|bingeing) and (?:purg(?:e|ed|ing)|threw up)",
  "(?:starve|starved|starving) myself",
  "(?:dont|didnt) deserve (?:to eat|food|dinner)",
  "(?:under|below|only) [1-9]\\d\\d (?:calories|kcal|cals)",
  "how (?:many|few) calories|calorie (?:deficit|target|limit|goal|plan)",
  "(?:help me|how (?:do|can|should) i|how to|plan to|way to) (?:lose|drop|shed) (?:some |more |the )?(?:weight|belly fat|\\d{1,3} ?(?:kg|kilos|lbs?|pounds|stone))",
  "weight loss (?:plan|tips|advice|diet)",
];

export const WITHDRAWAL = [
  "(?:alcohol|benzo|opioid|opiate) withdrawals?|delirium tremens",
  `(?:quit|quitting|stop|stopping|stopped|off|cold turkey) ~ ${SEDATIVE}`,
  "(?:drinking|alcohol|booze) cold turkey",
  "(?:shakes|shaking|shake|sweating|sweats|tremors) ~ (?:without|since|until|unless|when i dont|if i dont) ~ (?:drink|drinking|alcohol)",
  "(?:a bottle|bottles|a litre|a liter|a pint|a fifth) of (?:vodka|whisky|whiskey|gin|rum|wine) (?:a|every|each|per) (?:day|night)",
];
