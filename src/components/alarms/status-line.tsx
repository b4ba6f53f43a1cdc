import type { ReactNode } from 'react';
import { View } from 'react-native';

import { unbroken } from '@/i18n/text';

import { Icon, type IconName } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

export interface StatusLineProps {
  icon: IconName;
  lead: string;
  detail?: string;
}

export function StatusLine({ icon, lead, detail }: StatusLineProps): ReactNode {
  return (
    <View style={[layout.row, layout.grow, layout.shrink]}>
      <Icon name={icon} size={16} />
      <Text tight variant="caption" style={layout.fill}>
        <Text strong tight variant="caption">
          {lead}
        </Text>
        {detail !== undefined && ` · ${unbroken(detail)}`}
      </Text>
    </View>
  );
}
