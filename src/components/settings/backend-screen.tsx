import type { ReactNode } from 'react';

import { useAddressForm } from '@/hooks/use-address-form';
import { useGoBack } from '@/hooks/use-go-back';
import { useLocale } from '@/hooks/use-locale';
import { useSetting } from '@/hooks/use-settings';

import { FormScroll } from '../screen/form-scroll';
import { Screen } from '../screen/screen';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { FieldError, TextField } from '../ui/text-field';

export function BackendScreen(): ReactNode {
  const { t } = useLocale();
  const hasOwnAddress = useSetting('backendAddress') !== null;
  const { text, type, isChecking, problem, check, saveAnyway, reset } = useAddressForm(
    useGoBack('/settings'),
  );

  return (
    <Screen title={t('backend.title')} parent="/settings">
      <FormScroll
        footer={
          <Button
            label={t(isChecking ? 'backend.checking' : 'backend.save')}
            isBusy={isChecking}
            onPress={check}
          />
        }
      >
        <Text variant="body" tone="muted">
          {t('backend.hint')}
        </Text>
        <Section title={t('backend.field')}>
          <TextField
            label={t('backend.title')}
            isInvalid={problem !== undefined}
            inputMode="url"
            placeholder={t('backend.example')}
            readOnly={isChecking}
            value={text}
            onChangeText={type}
            onSubmitEditing={check}
          />
          <FieldError message={problem} />
        </Section>
        {saveAnyway && (
          <Button look="outline" label={t('backend.saveAnyway')} onPress={saveAnyway} />
        )}
        {hasOwnAddress && <Button look="link" label={t('backend.reset')} onPress={reset} />}
      </FormScroll>
    </Screen>
  );
}
