/** terms is a whitespace-separated list of patterns. Returns a group that matches any of them. */
function createAlternation(terms: string): string {
  return `(?:${terms.trim().split(/\s+/).join('|')})`;
}

function matchWholeText(pattern: string): RegExp {
  return new RegExp(`^${pattern}$`, 'i');
}

/** \b would also match beside an accented letter, in the middle of a name. */
function matchWord(pattern: string): RegExp {
  return new RegExp(`(?:^|[\\s(,;])${pattern}(?=$|[\\s),;:.!?])`, 'i');
}

const KEEPER = createAlternation(String.raw`(?:goal\s?)?keeper goalie gk (?:in\s)?goals?`);

const ROLE = createAlternation(String.raw`
  ${KEEPER} defender defen[cs]e def midfielder midfield mid forward fwd
  striker attacker attack winger wing sweeper pivot cent(?:er|re) guard middie ruck sub reserve
  (?:left|right|full|half|cent(?:er|re))[\s-]?(?:back|wing|mid|forward) (?:point|shooting)\sguard
  (?:goal|wing)\s(?:attack|defen[cs]e|shooter) (?:small|power)\sforward (?:vice[\s-])?captain capt vc
  player gs ga wa wd gd pg sg sf pf cb lb rb cm lm rm lw rw cf df mf fw qb
`);

const GROUP = createAlternation(String.raw`
  team squad roster line-?up players names starters subs substitutes reserves boys girls
  (?:goal)?keepers defenders midfielders forwards strikers attackers backs guards
`);

const TITLE_WORD = createAlternation(String.raw`
  ${GROUP} list starting playing coming available game match round season league training vs
  today tomorrow tonight morning week(?:end)? thursday saturday u-?\d{1,2}s? under\s\d{1,2}s?
  (?:year|grade|division)\s\d+ (?:19|20)\d\d
`);

const MESSAGE_WORD = createAlternation(String.raw`
  hi hello hey thanks thank cheers regards please sorry everyone all parents we our is for from
  this next see\syou here(?:['’]s)? (?:sub)?total omitted
`);

const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const MONTH = createAlternation(`
  jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)?
  oct(?:ober)? nov(?:ember)? dec(?:ember)?
`);

const STAFF = createAlternation('coach(?:es)? managers? referees? staff volunteers');

const NON_PLAYER_WORD = createAlternation(String.raw`
  ${STAFF} can['’]t cannot won['’]t not out away absent unavailable injured sick
`);

export const ROLE_TEXT = matchWholeText(`${ROLE}(?: ?/ ?(?:${ROLE}|c))*`);

/** Matches "(GK)", "(c)", a trailing "- defender" and a leading "Keeper:" or "Subs:". */
export const ROLE_ANNOTATION = new RegExp(
  `[(\\[](?:${ROLE}|c)[)\\]]|(?: [-–—] |: ?|(?<=\\d) )${ROLE}$| (?:gk|in goals?)$|^(?:${ROLE}|${GROUP}|bench)(?::| [-–—] )|^gk `,
  'gi',
);

/** A line that only introduces the players below it. */
export const SECTION_HEADING = matchWholeText(
  `(?:(?:${GROUP}|${STAFF}|bench|(?:goal ?)?keeper|defen[cs]e|midfield|attack):?|${ROLE}:)`,
);

export const STAFF_HEADING = matchWholeText(STAFF);

/** A cell, a heading or an annotation that marks a keeper. */
export const KEEPER_LABEL = matchWholeText(`\\W*${KEEPER}s?\\W*`);

/** Real names that are also a role, an answer or a header label. */
export const NAME_OR_LABEL_TEXT = matchWholeText('(?:wing|ga|wa|no|given|first|kid)');

/** Real names that are also words of a title or a message. */
export const NAME_OR_PROSE_TEXT = matchWord(`(?:${WEEKDAY}|you|are|dear|bench|v(?= \\D))`);

export const TEAM_NAME_TEXT = matchWord(
  createAlternation(`
    a?fc club academy juniors social united rovers rangers wanderers athletic tigers lions eagles
    hawks falcons sharks panthers wolves bears dragons warriors wildcats bulldogs rockets stars
  `),
);

export const WEEKDAY_TEXT = matchWholeText(WEEKDAY);
export const DATE_TEXT = matchWord(`${WEEKDAY},? (?:\\d+\\w* ${MONTH}|${MONTH} \\d+\\w*)`);
export const TITLE_TEXT = matchWord(`${TITLE_WORD}(?:['’]s)?`);
export const MESSAGE_TEXT = matchWord(MESSAGE_WORD);
/** Text about an official or an absentee. */
export const NON_PLAYER_TEXT = matchWord(NON_PLAYER_WORD);

/** A cell that stands for a missing value. */
export const PLACEHOLDER_TEXT = matchWholeText('(?:[-–—?]*|#?n/a|none|null|tb[acd])');

export const YES_OR_NO_TEXT = matchWholeText('(?:yes|no|maybe|true|false|paid|unpaid)');

const NUMBER_LABEL = createAlternation(String.raw`
  # № n[or°º] num number nummer n[uú]m[eé]ro 背?番号 号码 번호 номер رقم
`);

/** Header labels, in English and the most common other languages. */
export const LABEL_BY_COLUMN_TYPE = {
  name: matchWholeText(
    createAlternation(String.raw`
      (?:player|child|kid|student|athlete)(?:['’]?s)?(?:\s?(?:full\s?)?names?)? (?:full\s?)?names?
      nombre nome? naam namn navn spieler(?:in)? jugadora? joueur 名前 氏名 姓名 이름 имя игрок الاسم
    `),
  ),
  firstName: matchWholeText(
    createAlternation(
      String.raw`(?:player\s?)?(?:first|given)(?:\s?names?)? forename vorname pr[eé]nom`,
    ),
  ),
  lastName: matchWholeText(
    createAlternation(String.raw`
      (?:player\s?)?(?:(?:last|family)(?:\s?name)?|surname) nachname apellidos? cognome фамилия
    `),
  ),
  shirtNumber: matchWholeText(
    createAlternation(String.raw`
      (?:shirt|jersey|jumper|bib)(?:\s?${NUMBER_LABEL})?
      (?:squad|player|uniform|kit)\s?${NUMBER_LABEL} dorsal trikot(?:nummer)? rückennummer
    `),
  ),
  number: matchWholeText(NUMBER_LABEL),
  other: matchWholeText('(?:team|pos|position|age|parent|phone|email|notes?)'),
};
