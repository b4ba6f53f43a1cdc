import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { LANGUAGES } from '@/domain/language';
import { resolveModel } from '@/domain/models';
import { UNITS } from '@/domain/units';
import { useBackendAddress } from '@/hooks/use-backend-address';
import { useLocale } from '@/hooks/use-locale';
import { usePurchase } from '@/hooks/use-pro';
import { useSetting } from '@/hooks/use-settings';
import { useAllModels } from '@/hooks/weather/use-lake-data';
import { LANGUAGE_NAMES } from '@/i18n/translator';
import { changeSettings } from '@/stores/settings';
import { INKS } from '@/theme/colors';
import { usePalette } from '@/theme/theme';

import { LakeOrder } from './lake-order';
import { LeftoverBanners } from '../alarms/leftover-banners';
import { ModelRow } from '../models/model-row';
import { OutcomeBanner } from '../pro/outcome-banner';
import { Screen } from '../screen/screen';
import { ScreenScroll } from '../screen/screen-scroll';
import { ActionRow, List } from '../ui/list';
import { Section } from '../ui/section';
import { Segmented } from '../ui/segmented';
import { Sticker } from '../ui/sticker';

function ForecastSettings(): ReactNode {
  const { t } = useLocale();
  const models = useAllModels();
  const chosenId = useSetting('defaultModelId') ?? resolveModel(models, null, false)?.id ?? null;
  const address = useBackendAddress();
  return (
    <Section title={t('settings.forecast')}>
      <List>
        <ModelRow
          label={t('settings.defaultModel')}
          models={models}
          chosenId={chosenId}
          onChoose={(defaultModelId) => changeSettings({ defaultModelId })}
        />
        <ActionRow
          href="/settings/backend"
          label={t('backend.title')}
          hint={address ?? t('backend.notSet')}
        />
      </List>
      <LeftoverBanners />
    </Section>
  );
}

function ProSettings(): ReactNode {
  const { t } = useLocale();
  const { ink } = usePalette();
  const isPro = useSetting('isPro');
  const { isBusy, outcome, restore } = usePurchase();
  return (
    <Section title={t('pro.title')}>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <List>
        <ActionRow href="/pro" label={t(isPro ? 'pro.active' : 'settings.unlock')}>
          <Sticker caps color={INKS.pink} label={t('pro.badge')} />
        </ActionRow>
        <ActionRow label={t('pro.restore')} icon={null} aria-busy={isBusy} onPress={restore}>
          {isBusy && <ActivityIndicator aria-hidden color={ink} />}
        </ActionRow>
      </List>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t, unit, language } = useLocale();
  return (
    <Screen title={t('tabs.settings')}>
      <ScreenScroll inTab>
        <Section title={t('settings.unit')}>
          <Segmented
            label={t('settings.unit')}
            options={UNITS}
            nameOf={(each) => t(`units.${each}`)}
            value={unit}
            onChange={(next) => changeSettings({ unit: next })}
          />
        </Section>
        <Section title={t('settings.language')}>
          <Segmented
            label={t('settings.language')}
            options={LANGUAGES}
            nameOf={(each) => LANGUAGE_NAMES[each]}
            value={language}
            onChange={(next) => changeSettings({ language: next })}
          />
        </Section>
        <Section title={t('settings.lakeOrder')}>
          <LakeOrder />
        </Section>
        <ForecastSettings />
        <ProSettings />
        <List>
          <ActionRow href="/settings/about" label={t('about.link')} />
        </List>
      </ScreenScroll>
    </Screen>
  );
}
