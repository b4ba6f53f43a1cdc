import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NextWind } from '@/domain/next-wind';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { nextWindPhrases } from '@/i18n/next-wind-phrases';
import { unbroken } from '@/i18n/text';
import { BAND_COLORS, INKS } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';

import { Card, CardBand } from '../ui/card';
import { layout } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { useIsNarrow } from '../ui/use-layout';
import { AgreementMark } from '../wind/agreement-mark';
import { GustSymbol } from '../wind/gust-symbol';

const BAND: Record<NextWind['kind'], string> = {
  wind: INKS.pink,
  storm: INKS.yellow,
  peak: BAND_COLORS[1],
};

/** About as many letters as fit one line at the full size. */
const LONG_HEADLINE = 16;

function Headline({ text }: { text: string }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Text level={2} variant={isNarrow || text.length > LONG_HEADLINE ? 'compactTitle' : 'title'}>
      {/* Where it takes two lines, a word joiner keeps the hours together. */}
      {isNarrow ? text.replace('–', '–\u2060') : text}
    </Text>
  );
}

export function NextWindCard({ nextWind }: { nextWind: NextWind | undefined }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useCurrentHour();
  const phrases = nextWind && nextWindPhrases(locale, nextWind, now);
  return (
    <Card>
      <CardBand color={BAND[nextWind?.kind ?? 'peak']}>
        <Text variant="overline" tone="black">
          {phrases?.label ?? t('nextWind.title')}
        </Text>
        {nextWind && (
          <View style={layout.tightRow}>
            <AgreementMark agreement={nextWind.agreement} />
            <Text variant="overline" tone="black">
              {t(`agreement.word.${nextWind.agreement}`)}
            </Text>
          </View>
        )}
      </CardBand>
      {phrases ? (
        <View style={styles.body}>
          <Headline text={unbroken(phrases.headline)} />
          <View style={layout.row}>
            <Text tone="muted" style={layout.fill}>
              {unbroken(phrases.story)}
            </Text>
            <GustSymbol gustKn={nextWind.gustKn} size={SPACE.xl} />
          </View>
        </View>
      ) : (
        <Skeleton
          lines={[
            ['70%', 36],
            ['100%', 16],
            ['55%', 16],
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.xs, padding: SPACE.md } });
