export const map = {
  offersLabel: 'Карта аптек с ценами',
  pharmacyLabel: 'На карте: {{name}}, {{address}}',
  zoomIn: 'Приблизить',
  zoomOut: 'Отдалить',
  position: 'Вы здесь',
  closeCard: 'Закрыть карточку аптеки',
  pin: {
    cheapest: 'лучшая цена',
    closed: 'закрыто',
    priceFrom: 'от {{price}}',
    pharmacyCount_one: '{{count}} аптека',
    pharmacyCount_few: '{{count}} аптеки',
    pharmacyCount_many: '{{count}} аптек',
    pharmacyCount_other: '{{count}} аптеки',
  },
  pager: {
    position: 'Аптека {{position}} из {{total}}',
    previous: 'Предыдущая аптека',
    next: 'Следующая аптека',
  },
} as const;
