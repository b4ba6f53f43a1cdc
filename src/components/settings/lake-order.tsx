import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LakeId } from '@/domain/lakes';
import { moved } from '@/domain/lists';
import { useSetting } from '@/hooks/use-settings';
import { hapticTick } from '@/services/haptics';
import { changeSettings } from '@/stores/settings';
import { RADIUS, ROW_HEIGHT } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { LakeOrderRow } from './lake-order-row';
import { useTightScale } from '../ui/use-layout';

export function LakeOrder(): ReactNode {
  const styles = useStyles();
  const order = useSetting('lakeOrder');
  const height = Math.round(ROW_HEIGHT * useTightScale());
  const [drag, setDrag] = useState<{ lakeId: LakeId; slot: number } | null>(null);
  const shownOrder = drag ? moved(order, drag.lakeId, drag.slot) : order;

  function place(lakeId: LakeId, slot: number): void {
    hapticTick();
    changeSettings({ lakeOrder: moved(order, lakeId, slot) });
    setDrag(null);
  }

  return (
    <View style={styles.frame}>
      <View style={[styles.dividers, { top: height, height }]} />
      <View role="list" style={{ height: order.length * height }}>
        {order.map((lakeId) => (
          <LakeOrderRow
            key={lakeId}
            lakeId={lakeId}
            slot={shownOrder.indexOf(lakeId)}
            height={height}
            isLifted={lakeId === drag?.lakeId}
            onHover={(slot) => setDrag({ lakeId, slot })}
            onPlace={(slot) => place(lakeId, slot)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  dividers: {
    position: 'absolute',
    right: 0,
    left: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
}));
