import { getIngredientKey, parseIngredients } from './ingredients';

/** Whole sets: phenobarbital alone is restricted, while the drops that contain some are not. */
const RESTRICTED_INGREDIENT_SETS = [
  // Opioids
  'Бупренорфин',
  'Бупренорфин+Налоксон',
  'Буторфанол',
  'Гидроморфон',
  'Дигидрокодеин',
  'Кодеин',
  'Кодеин+Морфин+Носкапин+Папаверин+Тебаин',
  'Морфин',
  'Налбуфин',
  'Налоксон+Оксикодон',
  'Оксикодон',
  'Парацетамол+Трамадол',
  'Пропионилфенилэтоксиэтилпиперидин',
  'Ремифентанил',
  'Суфентанил',
  'Тапентадол',
  'Трамадол',
  'Тримеперидин',
  'Фентанил',
  // Benzodiazepines
  'Алпразолам',
  'Бромазепам',
  'Бромдигидрохлорфенилбензодиазепин',
  'Диазепам',
  'Диазепам+Циклобарбитал',
  'Клобазам',
  'Клоназепам',
  'Лоразепам',
  'Медазепам',
  'Мидазолам',
  'Нитразепам',
  'Оксазепам',
  'Темазепам',
  'Феназепам',
  'Хлордиазепоксид',
  // Barbiturates, anaesthetics and other psychotropic substances
  'Бензобарбитал',
  'Золпидем',
  'Зопиклон',
  'Кетамин',
  'Натрия оксибат',
  'Натрия оксибутират',
  'Прегабалин',
  'Тианептин',
  'Тиопентал натрия',
  'Фенобарбитал',
];

/** The genitive ending and the salt in «Морфина гидрохлорид». */
const SALT_SUFFIX_PATTERN = /а? (?:гидрохлорид|сульфат|фосфат|цитрат|тартрат|малеат).*$/i;

const RESTRICTED_KEYS = new Set(
  RESTRICTED_INGREDIENT_SETS.map((text) => getIngredientKey(parseIngredients(text))),
);

export function isRestrictedIngredientSet(ingredients: string[]): boolean {
  const baseNames = ingredients.map((name) => name.replace(SALT_SUFFIX_PATTERN, ''));
  return RESTRICTED_KEYS.has(getIngredientKey(baseNames));
}
