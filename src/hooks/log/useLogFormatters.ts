import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { useTranslation } from 'react-i18next';
import { findExercise } from '../../data/exerciseLibrary';
import type { log } from '../../i18n/en/log';
import { addLocalDays, type LocalDate, parseLocalDate } from '../../utils/localDate';
import { useLanguage } from '../useLanguage';

const DATE_LOCALES = { ja, en: enGB };

type DatePatternName = keyof typeof log.datePatterns;

interface LogFormatters {
  formatDate: (date: LocalDate, patternName: DatePatternName) => string;
  /** Names today and yesterday, and includes the year when it is not the year of `today`. */
  formatDay: (date: LocalDate, today: LocalDate) => string;
  describeSession: (minutes: number, note?: string) => string;
  /** Also names an exercise that the library does not have. */
  getExerciseTitle: (exerciseId: string) => string;
}

export function useLogFormatters(): LogFormatters {
  const { t } = useTranslation();
  const language = useLanguage();

  function formatDate(date: LocalDate, patternName: DatePatternName): string {
    const pattern = t(`log.datePatterns.${patternName}`);
    return format(parseLocalDate(date), pattern, { locale: DATE_LOCALES[language] });
  }

  function formatDay(date: LocalDate, today: LocalDate): string {
    const isThisYear = isSameYear(parseLocalDate(date), parseLocalDate(today));
    const text = formatDate(date, isThisYear ? 'day' : 'dayWithYear');
    if (date === today) return t('log.today', { date: text });
    return date === addLocalDays(today, -1) ? t('log.yesterday', { date: text }) : text;
  }

  function describeSession(minutes: number, note = ''): string {
    const duration = t('log.minutes', { minutes });
    return note === '' ? duration : duration + t('log.detailSeparator') + note;
  }

  function getExerciseTitle(exerciseId: string): string {
    return findExercise(exerciseId)?.title[language] ?? t('log.unknownExercise', { exerciseId });
  }

  return { formatDate, formatDay, describeSession, getExerciseTitle };
}
