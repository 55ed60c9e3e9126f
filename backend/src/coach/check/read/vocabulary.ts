import { stemOf, stemSet, stemsOf } from "../../language/stems";
import { MONTH_NAMES } from "../../search/calendar";

/** Words for the record itself, for time, and for judging and discussing. They name no event. */
const GENERAL = stemSet(`
  write say note mention describe tell entry journal diary reflection reflect record log data number
  figure history evidence fact word line phrase quote put call name admit share add capture read list
  score rate rating give average mean total overall percent point scale count tally mark track check
  goal lesson win plan set intention commitment commit promise target aim habit routine streak chain row
  straight consecutive unbroken schedule scheduled due session chance opportunity attempt possible
  keep kept miss skip slip lapse complete completion manage avoid hit stick fail break drop resist succeed
  success successful tick show turn follow meet hold stay maintain achieve finish nail land reach build
  day night nightly daily week weekly weekday weekend fortnight month year morning afternoon evening
  time today tonight tomorrow yesterday date period stretch span window moment occasion ago since
  first last latest recent recently lately earlier early later previous prior past next current currently
  now back start begin end far ever always often usually typically mostly sometimes never twice already
  yet second third half whole entire full single several couple few many lot plenty rest remaining other
  otherwise another same similar different difference gap compare comparison versus vs against contrast
  best worst good bad better worse great high higher highest low lower lowest long longer longest short
  range swing top bottom peak dip rise fall climb improve improvement increase decrease jump lift decline slide slump
  strong stronger strongest weak weaker weakest solid steady consistent consistency reliable perfect
  hard harder hardest rough tough difficult tricky easy easier gentle quiet light heavy big bigger
  biggest small little slight real true clear clearly plain simple nice fine okay decent impressive
  remarkable excellent wonderful brilliant amazing positive happy proud pleased bright modest mixed flat
  highlight standout milestone achievement progress momentum effort rhythm groove form shape trend
  pattern signal sign example instance case reason problem issue trouble obstacle challenge struggle
  wobble setback exception blip stumble bounce return recover restart rebound comeback resume pick
  look see notice find know think feel seem sound appear stand sit come happen make take bring leave let
  remember recall consider suggest reveal confirm prove matter tend include involve lead link cover hover
  play practise practice train step help work use try want need like realise recognise acknowledge learn spot identify discover observe decide
  continue go carry move change shift run get face deal talk speak ask answer question thought idea insight
  thing something anything nothing everything way part kind sort bit piece side place spot level picture story
  well right exactly actually almost nearly roughly around approximately fairly pretty rather
  especially particularly simply indeed certainly definitely honestly notably noticeably finally
  however though although despite instead whereas plus across within during through throughout between
  among without above below under per via near close less least fewer enough either neither none
  own personal self someone anyone people person yes congratulations worth alone together along away ahead
  behind upon might may must shall cannot theres heres lets werent hasnt hadnt arent couldnt wouldnt
  both partly partially christmas eve easter new
  base accord context detail summary result outcome amount level share portion majority minority margin
  mind interest notable worthwhile encourage surprise fair honest obvious likely typical usual normal regular
  rare exact rough actual certain sure specific particular main key important relevant useful available
  remind echo repeat recur emerge surface crop feature refer relate connect align match fit reflect explain
  indicate offer provide present represent receive earn grade rank register enter jot type post report flag
  credit deserve acknowledge conclude summarise sum state express raise bring cite contain
  slot beat top exceed surpass outnumber edge ease settle remain persist last string rack clock notch
  total accumulate fill pass clear cross round middle midweek close open wrap kick
  patchy uneven shaky bumpy smooth stable firm tight wide narrow huge major minor significant noticeable
  high-water lifetime baseline benchmark standard tendency frequency frequent occasional
  takeaway verdict comment remark observation realisation reminder wisdom advice perspective
  mood outlook ready yours mine whatever whenever wherever whether else somewhat somehow anyway
  monday tuesday wednesday thursday friday saturday sunday ${MONTH_NAMES.join(" ")}
  jan feb mar apr jun jul aug sep sept oct nov dec mon tue thu fri
  one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand zero dozen`);

/** What people commonly track, and so what a model is likeliest to assume that this user does. */
export const ACTIVITIES = stemSet(`meditate yoga gym swim cycling jog pilates weightlifting
  workout hike floss pray prayer piano guitar violin duolingo spanish french smoke vape alcohol
  caffeine sugar gratitude fasting hydration vitamins pushups running reading stretching walking
  tennis football knitting painting boxing rowing climbing breathwork`);

/** Words that stand for one another, each mapped to the first of its row. */
const SYNONYMS = new Map(
  `run jog runner|alcohol drink booze sober beer wine dry|water hydration hydrate|phone screen scroll
  |takeaway takeout|sleep oversleep asleep lie bed bedtime|tired exhausted drained wiped knackered energy
  |scared afraid fear nervous nerves anxious worry dread|mum mom mother|dad father|race 10k 5k parkrun
  |read book reader|study revise revision|km kilometre kilometer|strengthen strength|clean tidy|cook dinner meal`
    .split("|")
    .map((row) => stemsOf(row))
    .flatMap((stems) => stems.map((stem) => [stem, stems[0]!] as const)),
);

const ADVERBS = /\b(?:quite|(?!family|lonely|bully|belly|rally|elderly|friendly)\p{Ll}{3,}ly)\b/gu;

export const sense = (stem: string): string => SYNONYMS.get(stem) ?? stem;
export const senseOf = (word: string): string => sense(stemOf(word.toLowerCase()));
export const senses = (stems: Iterable<string>): Set<string> => new Set([...stems].map(sense));

/** What a text says happened, in so far as it could be false of a day. */
export const specifics = (text: string): string[] => [
  ...senses(
    stemsOf(text.replace(ADVERBS, "")).filter((stem) => !GENERAL.has(stem) && !/^\d/.test(stem)),
  ),
];
