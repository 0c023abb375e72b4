export const DAY_CODES = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];

const DAY = `(?:${DAY_CODES.join('|')})`;
const DAY_SELECTOR = `(?:${DAY}(?:-${DAY})?|ph)`;
export const DAY_LIST = `${DAY_SELECTOR}(?:[, ]+${DAY_SELECTOR})*`;

function createWordPattern(alternatives: string): RegExp {
  return new RegExp(`(?<![a-zа-я])(?:${alternatives})(?![a-zа-я])\\.?`, 'g');
}

/** Applied in order. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\p{Dash_Punctuation}−]/gu, '-'],
  [/\n/g, ';'],
  [createWordPattern('пн|пнд|пон|понедельник[а-я]*|mon|monday'), 'mo'],
  [createWordPattern('вт|вторник[а-я]*|tue|tuesday'), 'tu'],
  [createWordPattern('ср|сред[а-я]+|wed|wednesday'), 'we'],
  [createWordPattern('чт|четверг[а-я]*|thu|thursday'), 'th'],
  [createWordPattern('пт|птн|пят|пятниц[а-я]+|fri|friday'), 'fr'],
  [createWordPattern('сб|суб|суббот[а-я]+|sat|saturday'), 'sa'],
  [createWordPattern('вс|вск|воскр|воскресень[а-я]+|sun|sunday'), 'su'],
  [createWordPattern('будни|будние дни|по будням|рабочие дни'), 'mo-fr'],
  [createWordPattern('праздники|праздничные дни'), 'ph'],
  [
    createWordPattern('без (выходных и )?(перерыв[а-я]+( на обед)?|обеда)( и выходных)?'),
    'nobreak',
  ],
  [createWordPattern('(обеденный )?перерыв( на обед)?|обед'), 'break'],
  [createWordPattern('ежедневно|каждый день|без выходных|daily|в|во'), ' '],
  [createWordPattern('круглосуточн[а-я]+|24/7|(?<!(до|-) ?)24 ?(часа|ч)'), '00:00-24:00'],
  [createWordPattern('выходной( день)?|вых|закрыто|не работает|closed'), 'off'],
  // «до 16-00» and «с 8-30» are single times, whereas «с 8-20» is a range.
  [/(?<=до \d\d?)-(?=\d\d)|(?<=с \d\d?)-(?=00|30|45)/g, ':'],
  [createWordPattern('с|c|со|ч|час|часа|часов'), ' '],
  [createWordPattern('до|по'), '-'],
  [createWordPattern('и'), ','],
  [/[()]|(?<!\d):/g, ' '],
  [/\s+/g, ' '],
  [/ ?- ?/g, '-'],
  // «выходные» is the weekend before times, and days off elsewhere.
  [/выходные( дни)?(?=[ -]\d| ?, ph)/g, 'sa-su'],
  [/выходные( дни)?/g, 'off'],
  [
    new RegExp(`(?<=(?:^|\\d|nobreak)[,;. ]*)off[ -]+(${DAY_LIST})(?= ?(?:[;.]|$))`, 'g'),
    ';$1 off',
  ],
];

/** Rewrites plain Russian as lower-case OpenStreetMap notation, plus `break` and `nobreak`. */
export function normaliseHoursText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  ).trim();
}
