import { useEffect, useRef, type ReactNode } from 'react';

import type { LakeId } from '@/domain/lakes';
import { isLocked } from '@/domain/models';
import { useLocale } from '@/hooks/use-locale';
import { useProGate } from '@/hooks/use-pro';
import { useSetting } from '@/hooks/use-settings';
import { useLakeModels } from '@/hooks/weather/use-lake-data';

import { ChoicePill } from '../ui/button';
import { SideScroll, type SideScrollRef } from '../ui/side-scroll';

interface ModelPickerProps {
  lakeId: LakeId;
  chosenId: string | undefined;
  onChoose: (modelId: string) => void;
}

/** How much of the row stays in view to the left of the chosen model. */
const LEAD_IN = 128;

export function ModelPicker({ lakeId, chosenId, onChoose }: ModelPickerProps): ReactNode {
  const { t } = useLocale();
  const isPro = useSetting('isPro');
  const { data: models } = useLakeModels(lakeId);
  const choose = useProGate(onChoose);
  const row = useRef<SideScrollRef>(null);
  const offsets = useRef(new Map<string | undefined, number>());

  const reveal = (offset = 0): void =>
    row.current?.scrollTo({ x: Math.max(offset - LEAD_IN, 0), animated: false });
  useEffect(() => {
    if (offsets.current.has(chosenId)) reveal(offsets.current.get(chosenId));
  }, [chosenId]);

  if (!models) return null;
  return (
    <SideScroll ref={row} role="radiogroup" aria-label={t('lake.model')}>
      {models.map((model) => {
        const { id, name } = model;
        const locked = isLocked(model, isPro);
        return (
          <ChoicePill
            key={id}
            label={name}
            icon={locked ? 'lock' : undefined}
            aria-label={locked ? t('common.locked', { name }) : name}
            isChosen={id === chosenId}
            onPress={() => choose(model)}
            onLayout={({ nativeEvent: { layout } }) => {
              offsets.current.set(id, layout.x);
              if (id === chosenId) reveal(layout.x);
            }}
          />
        );
      })}
    </SideScroll>
  );
}
