export const common = {
  appName: 'Медуница',
  back: 'Назад',
  close: 'Закрыть',
  cancel: 'Отмена',
  save: 'Сохранить',
  retry: 'Повторить',
  undo: 'Вернуть',
  loading: 'Загрузка',
  savedData: 'Сохранённые данные от {{time}}',
  tabs: { Search: 'Поиск', Favourites: 'Избранное', Lists: 'Списки', Account: 'Профиль' },
  stepper: {
    increase: 'Больше: {{itemName}}',
    decrease: 'Меньше: {{itemName}}',
    remove: 'Убрать: {{itemName}}',
  },
  errors: {
    loadFailed: 'Не удалось загрузить',
    unreachable: 'Нет связи с сервером. Проверьте интернет и повторите.',
    timeout: 'Сервер долго не отвечает. Попробуйте ещё раз.',
    unexpected: 'Что-то пошло не так. Попробуйте ещё раз.',
    saveFailed: 'Не удалось сохранить на телефоне. Освободите место и перезапустите приложение.',
  },
  crash: {
    title: 'В приложении произошёл сбой',
    description: 'Корзина, списки и заказы на месте. Можно продолжать.',
    continue: 'Продолжить',
  },
} as const;
