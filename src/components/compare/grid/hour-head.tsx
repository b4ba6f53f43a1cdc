import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ComparedHour } from '@/domain/comparison';
import { lakeHour } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { isDaylightHour } from '@/domain/sun';
import { useLocale } from '@/hooks/use-locale';
import { spokenComparison } from '@/i18n/comparison-phrases';
import { themedStyles } from '@/theme/theme';

import type { GridSizes } from './grid-sizes';
import { Infographic } from '../../ui/infographic';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AgreementMark } from '../../wind/agreement-mark';

export interface HourColumnProps {
  hour: ComparedHour;
  index: number;
  sizes: GridSizes;
  onPick: (index: number) => void;
}

export function HourHead({
  lakeId,
  hour,
  index,
  sizes,
  onPick,
}: HourColumnProps & { lakeId: LakeId }): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { time, agreement } = hour;
  const isNight = !isDaylightHour(lakeId, time);
  return (
    <View
      style={[
        styles.head,
        lakeHour(time).hour === 0 && styles.midnight,
        { left: index * sizes.column, width: sizes.column },
      ]}
    >
      {/* The chart is the keyboard's way to an hour, which spares it a stop for each column. */}
      <Infographic
        tabIndex={-1}
        label={spokenComparison(locale, hour)}
        onPress={() => onPick(index)}
      >
        <View
          style={[layout.centre, styles.line, isNight && styles.night, { height: sizes.hours }]}
        >
          <Text strong tight variant="caption" tone={isNight ? 'muted' : 'ink'}>
            {locale.format.hour(time)}
          </Text>
        </View>
        <View style={[layout.centre, styles.line, { height: sizes.verdicts }]}>
          <AgreementMark agreement={agreement} size={20} />
          <Text variant="tick" tone="muted">
            {locale.t(`agreement.word.${agreement}`)}
          </Text>
        </View>
      </Infographic>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  head: { position: 'absolute', backgroundColor: palette.card },
  midnight: { borderLeftWidth: 1, borderColor: palette.keyline },
  line: { gap: 2, borderBottomWidth: 1, borderColor: palette.divider },
  night: { backgroundColor: palette.night },
}));
