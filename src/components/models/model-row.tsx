import { useState, type ReactNode } from 'react';

import { CONSENSUS } from '@/domain/alarm';
import { isLocked, type ForecastModel } from '@/domain/models';
import { useLocale } from '@/hooks/use-locale';
import { useProGate } from '@/hooks/use-pro';
import { useSetting } from '@/hooks/use-settings';
import { useAllModels } from '@/hooks/weather/use-lake-data';
import { alarmModelName } from '@/i18n/alarm-phrases';
import { DASH, dotted } from '@/i18n/text';
import { resolutionOf } from '@/i18n/wind-phrases';

import { Icon } from '../ui/icon';
import { ActionRow, List } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface ModelRowProps {
  label: string;
  models: ForecastModel[];
  withConsensus?: boolean;
  chosenId: string | null;
  onChoose: (modelId: string) => void;
}

/** A row that opens a sheet of models to choose one from. Locked ones lead to Pro. */
export function ModelRow({
  label,
  models,
  withConsensus,
  chosenId,
  onChoose,
}: ModelRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const isPro = useSetting('isPro');
  const allModels = useAllModels();
  const choose = useProGate(onChoose);
  const [isOpen, setIsOpen] = useState(false);

  const options = [
    ...(withConsensus
      ? [
          {
            id: CONSENSUS,
            name: t('alarms.consensus'),
            hint: t('editor.consensusHint'),
            isFree: false,
          },
        ]
      : []),
    ...models.map((model) => ({
      ...model,
      hint: dotted(model.provider, resolutionOf(locale, model)),
    })),
  ].map((option) => ({ ...option, locked: isLocked(option, isPro) }));

  return (
    <>
      <ActionRow
        label={label}
        value={chosenId === null ? DASH : alarmModelName(locale, chosenId, allModels)}
        onPress={() => setIsOpen(true)}
      >
        {options.some(({ id, locked }) => id === chosenId && locked) && <Icon name="lock" />}
      </ActionRow>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {models.length === 0 ? (
            <Text tone="muted">{t('editor.problems.noModel')}</Text>
          ) : (
            <List role="radiogroup" aria-label={label}>
              {options.map(({ id, name, hint, isFree, locked }) => (
                <ActionRow
                  key={id}
                  role="radio"
                  aria-checked={id === chosenId}
                  aria-label={locked ? t('common.locked', { name }) : undefined}
                  label={name}
                  hint={hint}
                  icon={locked ? 'lock' : null}
                  onPress={() => {
                    setIsOpen(false);
                    choose({ id, isFree });
                  }}
                >
                  {id === chosenId && <Icon name="check" weight={3} />}
                </ActionRow>
              ))}
            </List>
          )}
        </Sheet>
      )}
    </>
  );
}
