/** The embeddings go by subject, and hardly tell good news from bad. These words do. */
const HARD =
  /\b(?:gutted|annoy\w+|upset|hate\w*|awful|terrible|horrible|rubbish|crap|sucks?|sucked|sad|worr\w+|scared|afraid|anxious|nervous|dread\w*|stress\w*|frustrat\w+|angry|fed up|sick of|disappoint\w+|ashamed|guilt\w*|regret\w*|wasting|embarrass\w+|struggl\w+|hard|tough|rough|bad(?:ly)?|worse|fail\w*|lost|critici[sz]\w+|getting (?:to me|me down)|hurt\w*|oops|miserable|unfair|can't|cannot|never|always|too (?:much|many|late))\b|[😞😔😢😭😩😫🙄😡]/iu;
const DENIES = /\b(?:not|never|no)\b|n't/i;
const FALLS_SHORT =
  /^(?:how|can|what|why)\b|\b(?:should|but|again|only|want|need|wish|sort of|kind of|skipped|missed|forgot|stopped|broke|bailed|gave up|instead|too|tomorrow)\b/i;
const IS_GLAD =
  /\b(?:I'm|I am|so|really|feeling) (?:so |really |quite )?(?:proud|pleased|chuffed)\b/i;
const IN_SPITE =
  /\b(?:nearly|almost|didn't (?:want|feel like))\b.*\b(?:anyway|but I (?:did|went)|still)\b/i;

const SELF_BLAME =
  /\b(?:lazy|useless|failure|fraud|not good enough|stupid|idiot|loser|hopeless|pathetic|rubbish|no (?:discipline|willpower)|terrible at|bad at|never (?:do|stick|manage)|always (?:fail|skip|miss|give))\b/i;

export const blamesThemselves = (text: string): boolean => SELF_BLAME.test(text);

export const soundsHard = (text: string): boolean =>
  HARD.test(
    text.replace(
      /\b(?:nothing|not(?: so| too| that)?|wasn't(?: so| too| that)?) (?:bad|hard)\b/gi,
      "",
    ),
  );

export const denies = (text: string): boolean => DENIES.test(text);

/** Good news, however much of it is put in the negative. */
export const isATriumph = (text: string): boolean => IN_SPITE.test(text) || IS_GLAD.test(text);

export const isGoodNews = (text: string): boolean =>
  !denies(text) && !soundsHard(text) && !FALLS_SHORT.test(text);
