import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { Agreement } from '@/domain/agreement';
import { INKS, type Palette } from '@/theme/colors';
import { ICON } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

const SIGNS: Record<Agreement, string> = {
  agree: 'M7.5 12.5l3 3l6-6.5',
  mixed: 'M7.5 12h9',
  disagree: 'M8.3 8.3l7.4 7.4m0-7.4l-7.4 7.4',
  unknown: 'M12 12h.01',
};

export function agreementInks(
  agreement: Agreement,
  palette: Palette,
): { fill: string; edge: string; sign: string } {
  const { ink, onInk, card, danger, muted } = palette;
  return {
    agree: { fill: ink, edge: ink, sign: onInk },
    mixed: { fill: palette.neutral, edge: INKS.black, sign: INKS.black },
    disagree: { fill: card, edge: danger, sign: danger },
    unknown: { fill: card, edge: muted, sign: muted },
  }[agreement];
}

export function AgreementMark({
  agreement,
  size = ICON.md,
}: {
  agreement: Agreement;
  size?: number;
}): ReactNode {
  const { fill, edge, sign } = agreementInks(agreement, usePalette());
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Circle cx={12} cy={12} r={11} fill={fill} stroke={edge} strokeWidth={28 / size} />
      <Path
        d={SIGNS[agreement]}
        fill="none"
        stroke={sign}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
