import type { Obstacle } from '@/hooks/weather/use-obstacle';
import type { Translate } from '@/i18n/translator';

export function obstacleWords(t: Translate, obstacle: Obstacle): { title: string; hint?: string } {
  switch (obstacle) {
    case 'loading': {
      return { title: t('common.loading') };
    }
    case 'onlyProModels': {
      return { title: t('status.onlyProModels') };
    }
    case 'noAddress':
    case 'outOfDate': {
      return { title: t(`status.${obstacle}`), hint: t(`status.${obstacle}Hint`) };
    }
    default: {
      return { title: t('status.noConnection'), hint: t(`status.cause.${obstacle}`) };
    }
  }
}
