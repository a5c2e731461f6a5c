import { getDistanceM, toCoordinates } from './geo';
import type { Outlet } from './records/outlet';
import { toSearchText } from './search';

export const DUPLICATE_RADIUS_M = 30;

type NamedLocation = Pick<Outlet, 'name' | 'lat' | 'lon'>;

/** Articles and legal forms, which never distinguish two outlets. */
const STOP_WORDS = new Set([
  'the',
  'and',
  'ltd',
  'llc',
  'inc',
  'co',
  'и',
  'ооо',
  'ип',
  'зао',
  'оао',
  'ао',
]);
/** Words for a kind of outlet, which unrelated neighbours often share. */
const CATEGORY_WORDS = [
  'shop',
  'store',
  'stores',
  'market',
  'supermarket',
  'minimarket',
  'kiosk',
  'pharmacy',
  'grocery',
  'food',
  'foods',
  'магазин',
  'маркет',
  'супермаркет',
  'минимаркет',
  'киоск',
  'аптека',
  'продукты',
  'универсам',
  'гастроном',
];
const MIN_TYPO_WORD_LENGTH = 5;

function splitWords(name: string): string[] {
  const words =
    toSearchText(name)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word));
}

/** Whether `short` truncates `long` (`pharm`) or is its consonants (`mkt`). */
function isAbbreviation(short: string, long: string): boolean {
  if (short.length < 2 || short[0] !== long[0]) return false;
  if (long.startsWith(short)) return true;
  return !/[aeiouаеиоуыэюя]/.test(short.slice(1)) && new RegExp([...short].join('.*')).test(long);
}

/** Whether one inserted, deleted or replaced letter turns `short` into `long`. */
function isTypo(short: string, long: string): boolean {
  if (short.length < MIN_TYPO_WORD_LENGTH || long.length - short.length > 1) return false;
  const index = [...long].findIndex((letter, letterIndex) => letter !== short[letterIndex]);
  return long.slice(index + 1) === short.slice(index + 1 - (long.length - short.length));
}

function areWordsSimilar(first: string, second: string): boolean {
  const [short, long] = first.length <= second.length ? [first, second] : [second, first];
  if (short === long) return true;
  return !/\d/.test(short) && (isAbbreviation(short, long) || isTypo(short, long));
}

function isCategoryWord(word: string): boolean {
  return CATEGORY_WORDS.some((category) => isAbbreviation(word, category));
}

function containsAllWords(words: string[], expectedWords: string[]): boolean {
  return (
    expectedWords.length > 0 &&
    expectedWords.every((expected) => words.some((word) => areWordsSimilar(word, expected)))
  );
}

/** Whether `shortName` only omits words of `fullName` and keeps a distinctive one. */
function isShortForm(shortName: string[], fullName: string[]): boolean {
  return shortName.some((word) => !isCategoryWord(word)) && containsAllWords(fullName, shortName);
}

/** Compares names ignoring case, punctuation, word order, abbreviations and single typos. */
export function areNamesSimilar(firstName: string, secondName: string): boolean {
  const first = splitWords(firstName);
  const second = splitWords(secondName);
  return (
    (first.length > 0 && first.join('') === second.join('')) ||
    (containsAllWords(first, second) && containsAllWords(second, first)) ||
    isShortForm(first, second) ||
    isShortForm(second, first)
  );
}

/** Returns the approved outlets near `candidate` that have a similar name, nearest first. */
export function findPossibleDuplicates<Known extends NamedLocation & Pick<Outlet, 'status'>>(
  candidate: NamedLocation,
  outlets: readonly Known[],
): { outlet: Known; distanceM: number }[] {
  const origin = toCoordinates(candidate.lat, candidate.lon);
  if (!origin) return [];
  return outlets
    .flatMap((outlet) => {
      const position = toCoordinates(outlet.lat, outlet.lon);
      if (!position || outlet.status !== 'approved') return [];
      const distanceM = getDistanceM(origin, position);
      return distanceM <= DUPLICATE_RADIUS_M && areNamesSimilar(candidate.name, outlet.name)
        ? [{ outlet, distanceM }]
        : [];
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}
