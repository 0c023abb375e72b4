import type { z } from 'zod';

type Issue = z.core.$ZodRawIssue;

const TYPE_REQUIREMENTS: Record<string, string> = {
  string: 'нужна строка',
  number: 'нужно число',
  int: 'нужно целое число',
  boolean: 'нужно true или false',
  array: 'нужен массив',
  object: 'нужен объект',
};

function describeBound(origin: string, bound: string): string {
  const isLength = origin === 'string' || origin === 'array';
  return isLength ? `длина должна быть ${bound}` : `значение должно быть ${bound}`;
}

function describeRequirement(issue: Issue): string {
  if (issue.input === undefined) return 'значение не указано';
  switch (issue.code) {
    case 'invalid_type':
      return TYPE_REQUIREMENTS[issue.expected] ?? 'неверный тип';
    case 'invalid_value':
      return `допустимы значения ${issue.values.join(', ')}`;
    case 'too_small':
      return describeBound(issue.origin, `не меньше ${issue.minimum}`);
    case 'too_big':
      return describeBound(issue.origin, `не больше ${issue.maximum}`);
    default:
      return 'неверный формат';
  }
}

/**
 * The message of a check that has none in its schema. Only a faulty client fails such a check, so
 * the message names the field. Zod's Russian locale is not used: it keeps English type names.
 */
export function describeIssue(issue: Issue): string {
  const location = issue.path?.length ? `поле «${issue.path.join('.')}»` : 'запросе';
  return `Ошибка в ${location}: ${describeRequirement(issue)}`;
}
