import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/use-locale';
import type { Refresh } from '@/hooks/weather/use-freshness';
import type { Obstacle } from '@/hooks/weather/use-obstacle';

import { obstacleWords } from './obstacle-words';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Skeleton } from '../ui/skeleton';

interface ObstacleCardProps {
  obstacle: Obstacle;
  pull: Refresh;
}

function WayOut({ obstacle, pull }: ObstacleCardProps): ReactNode {
  const { t } = useLocale();
  if (obstacle === 'noAddress')
    return <Button href="/settings/backend" label={t('status.setAddress')} />;
  if (obstacle === 'onlyProModels') return <Button look="pink" href="/pro" label={t('pro.buy')} />;
  return (
    <Button
      icon="refresh"
      label={t('common.retry')}
      isBusy={pull.isRefreshing}
      onPress={pull.refresh}
    />
  );
}

/** Stands where a chart would, and says why there is none. */
export function ObstacleCard({ obstacle, pull }: ObstacleCardProps): ReactNode {
  const { t } = useLocale();
  return (
    <Card>
      {obstacle === 'loading' ? (
        <Skeleton
          lines={[
            ['40%', 40],
            ['100%', 190],
            ['100%', 72],
          ]}
        />
      ) : (
        <EmptyState {...obstacleWords(t, obstacle)}>
          <WayOut obstacle={obstacle} pull={pull} />
        </EmptyState>
      )}
    </Card>
  );
}
