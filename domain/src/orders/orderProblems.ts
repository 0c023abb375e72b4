import { ProblemError } from '../contract/problem';

/** Also the reply for another account's or pharmacy's order. */
export function createOrderNotFoundError(): ProblemError {
  return new ProblemError({ status: 404, code: 'order-not-found', detail: 'Заказ не найден' });
}

/** The id belongs to an order with another body, or to another account's order. */
export function createOrderIdConflictError(): ProblemError {
  return new ProblemError({
    status: 409,
    code: 'order-id-conflict',
    detail: 'С этим идентификатором уже оформлен другой заказ. Проверьте список заказов',
  });
}

export function createOrderIdVoidError(): ProblemError {
  return new ProblemError({
    status: 409,
    code: 'order-id-void',
    detail: 'Этот заказ не был оформлен. Отправьте его заново',
  });
}
