import type { ReactNode } from 'react';

import type { LakeId } from '@/domain/lakes';
import {
  comparedModels,
  MAX_COMPARED_MODELS,
  switchedOffAfterTap,
  type ForecastModel,
} from '@/domain/models';
import { useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useSetting } from '@/hooks/use-settings';
import { useForecasts, type ModelForecast } from '@/hooks/weather/use-lake-data';
import { dotted } from '@/i18n/text';
import { resolutionOf } from '@/i18n/wind-phrases';
import { hapticTick } from '@/services/haptics';
import { changeSettings } from '@/stores/settings';

import { Button } from '../ui/button';
import { Checkbox } from '../ui/checkbox';
import { ActionRow, List } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface ModelSheetProps {
  lakeId: LakeId;
  models: ForecastModel[];
  onClose: () => void;
}

export function ModelSheet({ lakeId, models, onClose }: ModelSheetProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const now = useNow();
  const isPro = useSetting('isPro');
  const switchedOffIds = useSetting('switchedOffModelIds');
  const forecasts = useForecasts(lakeId, models);
  const compared = comparedModels(models, switchedOffIds, isPro);

  const factsOf = ({ model, data }: ModelForecast): string => {
    const end = data?.at(-1)?.time;
    return dotted(
      resolutionOf(locale, model),
      end !== undefined && t('compare.until', { when: format.dayAndClock(end, now) }),
      model.runTime !== null && t('compare.runAge', { age: format.age(now - model.runTime) }),
    );
  };

  return (
    <Sheet title={t('compare.models')} onClose={onClose}>
      <Text tone="muted">{t('compare.sheetHint', { max: MAX_COMPARED_MODELS })}</Text>
      <List>
        {forecasts.map((forecast) => {
          const { model } = forecast;
          const isOn = compared.includes(model);
          return (
            <ActionRow
              key={model.id}
              role="checkbox"
              aria-checked={isOn}
              label={model.name}
              value={model.provider ?? undefined}
              hint={factsOf(forecast)}
              icon={null}
              onPress={() => {
                hapticTick();
                changeSettings({
                  switchedOffModelIds: switchedOffAfterTap(model.id, models, switchedOffIds, isPro),
                });
              }}
            >
              <Checkbox isOn={isOn} />
            </ActionRow>
          );
        })}
      </List>
      <Button
        look="outline"
        label={t('compare.selectAll')}
        onPress={() => changeSettings({ switchedOffModelIds: [] })}
      />
    </Sheet>
  );
}
