export const signIn = {
  title: 'Вход',
  sessionExpired: 'Нужно войти ещё раз. Корзина и списки сохранены.',
  phone: {
    heading: 'Ваш номер телефона',
    explanation: 'Пришлём код в SMS. На этот же номер сообщим, когда заказ будет готов.',
    label: 'Номер телефона',
    placeholder: '+7 9XX XXX-XX-XX',
    consent: 'Даю согласие на обработку персональных данных',
    readConsent: 'Прочитать согласие',
    submit: 'Получить код',
  },
  code: {
    heading: 'Введите код из SMS',
    explanation: 'Отправили его на {{phone}}. Код действует 5 минут.',
    label: 'Код из SMS',
    submit: 'Войти',
    resend: 'Отправить код ещё раз',
    resendIn: 'Новый код можно получить через {{seconds}} с',
    changePhone: 'Изменить номер',
  },
} as const;
