// Icon by icon: the package's index would bring all of them into the bundle.
import bell from 'lucide-react-native/icons/bell';
import bellOff from 'lucide-react-native/icons/bell-off';
import bellPlus from 'lucide-react-native/icons/bell-plus';
import camera from 'lucide-react-native/icons/camera';
import cameraOff from 'lucide-react-native/icons/camera-off';
import chart from 'lucide-react-native/icons/chart-line';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import left from 'lucide-react-native/icons/chevron-left';
import right from 'lucide-react-native/icons/chevron-right';
import up from 'lucide-react-native/icons/chevron-up';
import clock from 'lucide-react-native/icons/clock';
import unsynced from 'lucide-react-native/icons/cloud-off';
import water from 'lucide-react-native/icons/droplet';
import grip from 'lucide-react-native/icons/grip-horizontal';
import info from 'lucide-react-native/icons/info';
import layers from 'lucide-react-native/icons/layers';
import lock from 'lucide-react-native/icons/lock';
import minus from 'lucide-react-native/icons/minus';
import plus from 'lucide-react-native/icons/plus';
import refresh from 'lucide-react-native/icons/rotate-cw';
import settings from 'lucide-react-native/icons/settings';
import sunrise from 'lucide-react-native/icons/sunrise';
import sunset from 'lucide-react-native/icons/sunset';
import trash from 'lucide-react-native/icons/trash';
import warning from 'lucide-react-native/icons/triangle-alert';
import offline from 'lucide-react-native/icons/wifi-off';
import wind from 'lucide-react-native/icons/wind';
import close from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { ICON } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

const ICONS = {
  bell,
  bellOff,
  bellPlus,
  camera,
  cameraOff,
  chart,
  check,
  clock,
  close,
  down,
  grip,
  info,
  layers,
  left,
  lock,
  minus,
  offline,
  plus,
  refresh,
  right,
  settings,
  sunrise,
  sunset,
  trash,
  unsynced,
  up,
  warning,
  water,
  wind,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  fill?: string;
  weight?: number;
}

export function Icon({
  name,
  size = ICON.md,
  color,
  fill = 'none',
  weight = 2,
}: IconProps): ReactNode {
  const { ink } = usePalette();
  const Drawing = ICONS[name];
  return (
    <Drawing
      aria-hidden
      size={size}
      color={color ?? ink}
      fill={fill}
      strokeWidth={weight}
      style={{ flexShrink: 0 }}
    />
  );
}
