import { capitaliseText, cleanText, getSpellingKey } from './spelling';

const SEPARATOR_OUTSIDE_BRACKETS_PATTERN = /[+;](?![^(]*\))/;

/** Names of a class of medicines, whose members cannot replace each other. */
const CLASS_NAME_PATTERN =
  /вакцин|анатоксин|антитоксин|сыворотк|иммуноглобулин|аллерген|бактериофаг|диализ|питани|прочие препараты|гомеопатическ/i;

/** «Йод+[Калия йодид+Глицерол]» has three ingredients; «Декстран [ср.мол.масса 35000]» has one. */
export function parseIngredients(text: string): string[] {
  return cleanText(text)
    .split(SEPARATOR_OUTSIDE_BRACKETS_PATTERN)
    .flatMap((part) => /^\(([^()]*)\)$/.exec(part.trim())?.[1].split('+') ?? [part])
    .map((name) => capitaliseText(name.trim().replace(/ ?\+ ?/g, ' + ')))
    .filter((name) => /\p{L}/u.test(name));
}

/** Ignores order, case, spacing and bracket characters. Empty for an empty set. */
export function getIngredientKey(ingredients: string[]): string {
  const nameKeys = ingredients.flatMap((name) => name.split(/\+|,(?!\d)/)).map(getSpellingKey);
  return [...new Set(nameKeys)].sort().join('+');
}

export function canHaveAnalogues(ingredients: string[]): boolean {
  return ingredients.length > 0 && !ingredients.some((name) => CLASS_NAME_PATTERN.test(name));
}
