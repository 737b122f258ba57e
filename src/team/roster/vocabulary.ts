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

const ROLE = createAlternation(String.raw`
  goal\s?keeper keeper goalie gk defender defen[cs]e def midfielder midfield mid forward fwd
  striker attacker attack winger wing sweeper pivot cent(?:er|re) guard middie ruck sub reserve
  (?:left|right|full|half|cent(?:er|re))[\s-]?(?:back|wing|mid|forward) (?:point|shooting)\sguard
  (?:goal|wing)\s(?:attack|defen[cs]e|shooter) (?:small|power)\sforward (?:vice[\s-])?captain capt vc
  player gs ga wa wd gd pg sg sf pf cb lb rb cm lm rm lw rw cf df mf fw qb
`);

const GROUP = createAlternation(String.raw`
  team squad roster line-?up players names starters subs substitutes bench reserves boys girls
  (?:goal)?keepers defenders midfielders forwards strikers attackers backs guards
`);

const TITLE_WORD = createAlternation(String.raw`
  ${GROUP} list starting game match round season training vs v(?=\s[a-z]) today tomorrow
  tonight week(?:end)? (?:mon|tues|wednes|thurs|fri|satur|sun)day u-?\d{1,2}s? under\s\d{1,2}s?
  (?:19|20)\d\d
`);

const MESSAGE_WORD = createAlternation(String.raw`
  hi hello hey dear thanks thank cheers regards please sorry everyone you we our is are for from
  here(?:['’]s)? playing coming (?:sub)?total omitted
`);

const NON_PLAYER_WORD = createAlternation(String.raw`
  coach manager referee can['’]t cannot won['’]t not out away absent unavailable injured sick
`);

export const ROLE_TEXT = matchWholeText(`${ROLE}(?: ?/ ?(?:${ROLE}|c))*`);

/** Matches "(GK)", "(c)", a trailing "- defender" and a leading "Keeper:" or "Subs:". */
export const ROLE_ANNOTATION = new RegExp(
  `[(\\[](?:${ROLE}|c)[)\\]]|(?: [-–—] |: ?|(?<=\\d) )${ROLE}$| gk$|^(?:${ROLE}|${GROUP})(?::| [-–—] )`,
  'gi',
);

/** A line that only introduces the players below it. */
export const SECTION_HEADING = matchWholeText(
  `(?:(?:${GROUP}|(?:goal ?)?keeper|defen[cs]e|midfield|attack):?|${ROLE}:)`,
);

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
};
