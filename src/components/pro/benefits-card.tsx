import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { INKS } from '@/theme/colors';
import { ICON, SPACE } from '@/theme/metrics';

import { Card, CardBand, CardFoot } from '../ui/card';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

const BENEFITS = [
  ['models', 'layers'],
  ['picture', 'chart'],
  ['consensus', 'bell'],
] as const;

export function BenefitsCard({ label }: { label: string }): ReactNode {
  const { t } = useLocale();
  return (
    <Card>
      <CardBand color={INKS.pink}>
        <Text variant="overline" tone="black" style={layout.fill}>
          {label}
        </Text>
      </CardBand>
      <Text level={2} variant="title" style={layout.padded}>
        {t('pro.headline')}
      </Text>
      {BENEFITS.map(([benefit, icon]) => (
        <CardFoot key={benefit} accessible style={styles.benefit}>
          <Icon name={icon} size={ICON.lg} />
          <View style={layout.fill}>
            <Text strong variant="body">
              {t(`pro.benefits.${benefit}.title`)}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`pro.benefits.${benefit}.text`)}
            </Text>
          </View>
        </CardFoot>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ benefit: { gap: SPACE.md } });
