import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { useStorageProblem } from '@/hooks/use-storage-problem';
import { SPACE } from '@/theme/metrics';

import { Banner } from '../ui/banner';
import { layout } from '../ui/layout';

export function StorageNotice(): ReactNode {
  const { t } = useLocale();
  const { problem, resolve } = useStorageProblem();
  if (!problem) return null;
  const label = t(problem === 'keptAside' ? 'common.close' : 'common.retry');
  return (
    <View style={[layout.column, styles.notice]}>
      <Banner
        icon="warning"
        message={t(`storage.${problem}`)}
        actions={[{ label, onPress: resolve }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACE.sm } });
