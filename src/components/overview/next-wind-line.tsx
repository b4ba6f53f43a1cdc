import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NextWind } from '@/domain/next-wind';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { nextWindPhrases } from '@/i18n/next-wind-phrases';
import { unbroken } from '@/i18n/text';
import { usePalette } from '@/theme/theme';

import { CardFoot } from '../ui/card';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { AgreementMark } from '../wind/agreement-mark';
import { GustSymbol } from '../wind/gust-symbol';

export function NextWindLine({ nextWind }: { nextWind: NextWind | null | undefined }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { pinkTint } = usePalette();
  const now = useCurrentHour();
  const phrases = nextWind && nextWindPhrases(locale, nextWind, now);

  if (!nextWind || !phrases?.range) {
    return (
      <CardFoot style={styles.line}>
        <Text variant="caption" tone="muted" style={layout.fill}>
          {unbroken(
            phrases?.summary ?? t(nextWind === null ? 'nextWind.noDaylight' : 'nextWind.waiting'),
          )}
        </Text>
      </CardFoot>
    );
  }

  const isStorm = nextWind.kind === 'storm';
  return (
    <CardFoot tint={isStorm ? undefined : pinkTint} style={styles.line}>
      {isStorm && <GustSymbol gustKn={nextWind.gustKn} />}
      <Text variant="caption" style={layout.fill}>
        <Text strong variant="caption">
          {unbroken(phrases.summary)}
        </Text>
        {` · ${unbroken(phrases.range)}`}
      </Text>
      <View style={layout.tightRow}>
        <AgreementMark agreement={nextWind.agreement} />
        <Text tight variant="caption">
          {t(`agreement.word.${nextWind.agreement}`)}
        </Text>
      </View>
    </CardFoot>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: 7 } });
