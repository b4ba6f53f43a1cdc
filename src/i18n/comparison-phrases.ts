import { medianPoint, type ComparedHour } from '@/domain/comparison';
import { countUsable, directionsSplit, findOutlier } from '@/domain/hour-insight';
import type { ForecastModel } from '@/domain/models';

import type { Locale } from './locale';
import { listed, spaced } from './text';
import { reachSentence, spokenHour } from './wind-phrases';

/** "Monday 09:00, mixed, 14 to 19 kn, 4 models" */
export function spokenComparison(locale: Locale, hour: ComparedHour): string {
  const { t, format } = locale;
  const { range } = hour;
  return listed(
    spokenHour(locale, hour.time),
    t(`agreement.word.${hour.agreement}`),
    range && format.range(range.minKn, range.maxKn).replace('–', ` ${t('compare.to')} `),
    t('compare.spokenCount', { count: hour.modelCount }),
  );
}

/** What the verdict alone does not tell about an hour. */
export function hourInsight(
  locale: Locale,
  hour: ComparedHour,
  models: readonly ForecastModel[],
): { lead: string; detail: string } {
  const { t, format } = locale;
  const median = medianPoint(hour);
  if (!median) return { lead: t('compare.noData'), detail: '' };

  const isSplit = directionsSplit(hour);
  const outlier = findOutlier(hour);
  const reading = spaced(
    format.speed(median.windKn),
    median.dirDeg !== null && !isSplit && format.compassWords(median.dirDeg),
  );
  return {
    lead: reachSentence(locale, countUsable(hour), hour.modelCount),
    detail: spaced(
      t('compare.median', { reading }),
      outlier &&
        t(outlier.others === 'agree' ? 'compare.outlierAlone' : 'compare.outlier', {
          model: models[outlier.index]?.name ?? '',
          speed: format.speed(outlier.windKn),
        }),
      isSplit && t('compare.split'),
    ),
  };
}
