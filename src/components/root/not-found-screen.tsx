import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/use-locale';

import { Screen } from '../screen/screen';
import { ScreenScroll } from '../screen/screen-scroll';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  return (
    <Screen title={t('app.name')}>
      <ScreenScroll>
        <EmptyState title={t('notFound.title')} hint={t('notFound.hint')}>
          <Button label={t('notFound.home')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
