export const favourites = {
  title: 'Избранное',
  pricesIn: 'Цены в {{city}}',
  add: 'В избранное: {{name}}',
  remove: 'Убрать из избранного: {{name}}',
  removed: 'Убрано из избранного: {{name}}',
  priceUnknown: 'Цена ещё не загружена',
  notLoaded_one: 'Ещё {{count}} лекарство появится, когда будет связь.',
  notLoaded_few: 'Ещё {{count}} лекарства появятся, когда будет связь.',
  notLoaded_many: 'Ещё {{count}} лекарств появятся, когда будет связь.',
  notLoaded_other: 'Ещё {{count}} лекарства появятся, когда будет связь.',
  empty: {
    title: 'В избранном пока пусто',
    description: 'Нажмите звёздочку <star/> у лекарства, и его цена всегда будет под рукой.',
  },
} as const;
