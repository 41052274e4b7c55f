import type { ImageProps } from '@expo/ui/swift-ui';

import type { TaskIcon } from '@/domain/tasks/taskIcons';

export type TaskSymbols = Record<TaskIcon, NonNullable<ImageProps['systemName']>>;

/** The SF Symbol for each task icon, because the widget extension does not have the app's icon font. */
export const TASK_SYMBOLS: TaskSymbols = {
  bookmark: 'bookmark.fill',
  'document-text': 'doc.text.fill',
  book: 'book.fill',
  school: 'graduationcap.fill',
  briefcase: 'briefcase.fill',
  people: 'person.2.fill',
  easel: 'rectangle.on.rectangle',
  'code-slash': 'chevron.left.forwardslash.chevron.right',
  list: 'list.bullet',
  calendar: 'calendar',
  call: 'phone.fill',
  mail: 'envelope.fill',
  card: 'creditcard.fill',
  cart: 'cart.fill',
  home: 'house.fill',
  hammer: 'hammer.fill',
  leaf: 'leaf.fill',
  paw: 'pawprint.fill',
  restaurant: 'fork.knife',
  cafe: 'cup.and.saucer.fill',
  water: 'drop.fill',
  barbell: 'dumbbell.fill',
  walk: 'figure.walk',
  bicycle: 'bicycle',
  football: 'soccerball',
  medkit: 'cross.case.fill',
  cut: 'scissors',
  heart: 'heart.fill',
  gift: 'gift.fill',
  'musical-notes': 'music.note',
  'color-palette': 'paintpalette.fill',
  film: 'film.fill',
  'game-controller': 'gamecontroller.fill',
  'phone-portrait': 'iphone',
  car: 'car.fill',
  train: 'tram.fill',
  airplane: 'airplane',
  bed: 'bed.double.fill',
};
