import moment from 'moment';
import 'moment/locale/it';
import { DAY_MS, type Day } from '@/engine/days';
import type { Language } from './language';

export const formatDate = (time: number, language: Language) =>
  moment(time).locale(language).format('D MMMM YYYY');

/** A `Day` is already local, so it is read in UTC and no time zone shifts it. */
export const formatDay = (day: Day, language: Language, format = 'D MMMM') =>
  moment(day * DAY_MS)
    .utc()
    .locale(language)
    .format(format);
