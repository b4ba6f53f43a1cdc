import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STORM_GUST_KN, STRONG_GUST_KN, USABLE_WIND_KN } from '@/domain/wind-strength';
import { useLocale } from '@/hooks/use-locale';
import { useAllModels, useWaterSources } from '@/hooks/weather/use-lake-data';
import { DASH, listed, unbroken } from '@/i18n/text';
import { ICON, SPACE } from '@/theme/metrics';

import { Screen } from '../screen/screen';
import { ScreenScroll } from '../screen/screen-scroll';
import { EmptyState } from '../ui/empty-state';
import { layout } from '../ui/layout';
import { List } from '../ui/list';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { GustSymbol } from '../wind/gust-symbol';
import { AgreementLegend, BandLegend } from '../wind/legends';

function Topic({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <List>
        <View style={styles.topic}>{children}</View>
      </List>
    </Section>
  );
}

function Sources(): ReactNode {
  const { t } = useLocale();
  const models = useAllModels();
  const providers = [...new Set(models.map(({ provider }) => provider))];
  const sources = [
    ...providers.map((provider) => ({
      name: provider ?? DASH,
      supplies: listed(
        ...models.filter((model) => model.provider === provider).map(({ name }) => name),
      ),
    })),
    ...useWaterSources().map((name) => ({ name, supplies: t('water.title') })),
  ];
  return (
    <Topic title={t('about.sourcesTitle')}>
      <Text>{t('about.sources')}</Text>
      {sources.length === 0 && <Text tone="muted">{t('about.noSources')}</Text>}
      {sources.map(({ name, supplies }) => (
        <View key={name + supplies} accessible>
          <Text strong>{name}</Text>
          <Text tone="muted">{supplies}</Text>
        </View>
      ))}
    </Topic>
  );
}

export function AboutScreen(): ReactNode {
  const { t, format } = useLocale();
  const gustLevels = [
    {
      gustKn: STRONG_GUST_KN,
      text: t('about.strongGusts', { speed: format.level(STRONG_GUST_KN) }),
    },
    {
      gustKn: STORM_GUST_KN + 1,
      text: t('about.stormGusts', { speed: format.level(STORM_GUST_KN) }),
    },
  ];
  return (
    <Screen title={t('about.title')} parent="/settings">
      <ScreenScroll tabIndex={0}>
        <EmptyState title={t('app.name')} hint={t('about.name')} windKn={15}>
          <Text strong>
            {t('about.version', { version: Constants.expoConfig?.version ?? DASH })}
          </Text>
        </EmptyState>
        <Topic title={t('about.warningTitle')}>
          <Text>{t('about.warning')}</Text>
          {gustLevels.map(({ gustKn, text }) => (
            <View key={gustKn} style={layout.row}>
              <GustSymbol gustKn={gustKn} size={ICON.lg} />
              <Text style={layout.fill}>{unbroken(text)}</Text>
            </View>
          ))}
        </Topic>
        <Topic title={t('about.coloursTitle')}>
          <Text>{unbroken(t('about.colours', { speed: format.level(USABLE_WIND_KN) }))}</Text>
          <BandLegend />
        </Topic>
        <Topic title={t('agreement.title')}>
          <Text>{t('about.agreement')}</Text>
          <AgreementLegend />
        </Topic>
        <Sources />
        <Topic title={t('about.privacyTitle')}>
          {t('about.privacy', { returnObjects: true }).map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Topic>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { gap: SPACE.md, padding: SPACE.md } });
