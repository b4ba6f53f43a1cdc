import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ComparedHour } from '@/domain/comparison';
import { lakeHour } from '@/domain/lake-time';
import { runsOf } from '@/domain/lists';
import { useLocale } from '@/hooks/use-locale';

import type { Quantity } from './grid-sizes';
import { layout } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { useTightScale } from '../../ui/use-layout';

interface GridControlsProps {
  hours: ComparedHour[];
  weekday: number;
  quantity: Quantity;
  onQuantity: (quantity: Quantity) => void;
  onJump: (index: number) => void;
}

/** A jump skips the small hours. */
const MORNING = 8;

export function GridControls({
  hours,
  weekday,
  quantity,
  onQuantity,
  onJump,
}: GridControlsProps): ReactNode {
  const { t, format } = useLocale();
  const scale = useTightScale();
  const days = runsOf(hours, ({ time }) => lakeHour(time).weekday);

  function jumpToDay(target: number): void {
    const day = days.find(({ key }) => key === target);
    if (!day) return;
    const morning = day.items.findIndex(({ time }) => lakeHour(time).hour === MORNING);
    onJump(day.start === 0 ? 0 : day.start + Math.max(morning, 0));
  }

  return (
    <View style={layout.wrap}>
      <Segmented<Quantity>
        label={t('compare.show')}
        options={['wind', 'gusts']}
        nameOf={(option) => t(`wind.${option}`)}
        value={quantity}
        onChange={onQuantity}
        style={[layout.grow, { width: 116 * scale }]}
      />
      <Segmented
        label={t('compare.day')}
        options={days.map(({ key }) => key)}
        nameOf={(option) =>
          option === days[0]?.key ? t('compare.today') : format.shortWeekday(option)
        }
        value={weekday}
        onChange={jumpToDay}
        style={[layout.grow, { width: 196 * scale }]}
      />
    </View>
  );
}
