import { ProblemError } from '../contract/problem';

const RATE_LIMIT_REASONS = {
  'code-requested-too-soon': 'Код уже отправлен',
  'too-many-codes': 'На этот номер отправлено слишком много кодов',
  'too-many-wrong-codes': 'Слишком много неверных кодов',
  'too-many-requests': 'Из вашей сети слишком много запросов',
  'sms-limit-reached': 'Отправка SMS приостановлена',
};

export type RateLimitCode = keyof typeof RATE_LIMIT_REASONS;

function formatDelay(seconds: number): string {
  if (seconds <= 60) return `${seconds} с`;
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60 ? `${minutes} мин` : `${Math.ceil(minutes / 60)} ч`;
}

export function createRateLimitError(code: RateLimitCode, retryAfterMs: number): ProblemError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const detail = `${RATE_LIMIT_REASONS[code]}. Повторите через ${formatDelay(retryAfterSeconds)}`;
  return new ProblemError({ status: 429, code, detail, retryAfterSeconds });
}

/** Not a 401, which the app treats as a lost session. */
export function createWrongCodeError(remainingAttemptCount: number): ProblemError {
  const detail =
    remainingAttemptCount > 0
      ? `Неверный код. Осталось попыток: ${remainingAttemptCount}`
      : 'Неверный код. Попытки закончились, запросите новый';
  return new ProblemError({ status: 400, code: 'wrong-code', detail });
}

/** The challenge is unknown, used, expired or out of attempts. */
export function createExpiredCodeError(): ProblemError {
  return new ProblemError({
    status: 400,
    code: 'code-expired',
    detail: 'Этот код больше не действует. Запросите новый',
  });
}

export function createUnauthorizedError(): ProblemError {
  return new ProblemError({
    status: 401,
    code: 'unauthorized',
    detail: 'Войдите по номеру телефона',
  });
}
