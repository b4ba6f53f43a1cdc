import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { CONSENSUS } from '@/domain/alarm';
import { useGoBack } from '@/hooks/use-go-back';
import { useLocale } from '@/hooks/use-locale';
import { usePurchase } from '@/hooks/use-pro';
import { useSetting } from '@/hooks/use-settings';
import { useAllModels } from '@/hooks/weather/use-lake-data';
import { INKS } from '@/theme/colors';

import { BenefitsCard } from './benefits-card';
import { OutcomeBanner } from './outcome-banner';
import { SceneScreen } from '../screen/scene-screen';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { layout } from '../ui/layout';
import { Sticker } from '../ui/sticker';
import { Text } from '../ui/text';

/** Long enough to read that it worked. */
const THANK_YOU_MS = 1600;

export function ProScreen({ tappedId }: { tappedId: string | undefined }): ReactNode {
  const { t } = useLocale();
  const isPro = useSetting('isPro');
  const proModels = useAllModels().filter(({ isFree }) => !isFree);
  const { isBusy, outcome, buy, restore } = usePurchase();
  const goBack = useGoBack('/');
  const leave = useEffectEvent(goBack);

  useEffect(() => {
    if (outcome !== 'success') return;
    const timer = setTimeout(() => leave(), THANK_YOU_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  function label(): string {
    if (isPro) return t('pro.active');
    if (tappedId === CONSENSUS) return t('pro.tappedConsensus');
    const tapped = proModels.find(({ id }) => id === tappedId);
    if (tapped) return t('pro.tapped', { model: tapped.name });
    return proModels.length > 0 ? t('compare.more', { count: proModels.length }) : t('pro.title');
  }

  return (
    <SceneScreen
      title={t('pro.title')}
      actions={<IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      scene={{ lakeId: 'murten', mood: 'day', windKn: 18 }}
    >
      <BenefitsCard label={label()} />
      <View role="group" aria-label={t('pro.unlocks')} style={layout.wrap}>
        {proModels.map(({ id, name }) => (
          <Sticker key={id} label={name} color={id === tappedId ? INKS.pink : INKS.paper} />
        ))}
      </View>
      <View style={layout.grow} />
      {outcome && <OutcomeBanner outcome={outcome} />}
      <View style={layout.stack}>
        {isPro ? (
          <Button label={t('pro.continue')} onPress={goBack} />
        ) : (
          <>
            <Button
              look="pink"
              label={t(isBusy ? 'pro.busy' : 'pro.buy')}
              isBusy={isBusy}
              onPress={buy}
            />
            <Button look="link" label={t('pro.restore')} onPress={restore} />
          </>
        )}
        <Text variant="caption" tone="muted" style={layout.centreText}>
          {t('pro.footer')}
        </Text>
      </View>
    </SceneScreen>
  );
}
