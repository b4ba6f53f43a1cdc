import { usePreventRemove, useRouter } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Alarm } from '@/domain/alarm';
import { DRAFT_FIELDS, type DraftField } from '@/domain/alarm-draft';
import { LAKE_IDS, type LakeId } from '@/domain/lakes';
import { useAlarmDraft } from '@/hooks/alarms/use-alarm-draft';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { outlookPhrase, problemPhrase } from '@/i18n/alarm-phrases';
import { withoutAlarm } from '@/stores/alarms/alarm-book';
import { alarmsStore } from '@/stores/alarms/alarms';

import { FormScroll, type FormScrollRef } from '../../screen/form-scroll';
import { Screen } from '../../screen/screen';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Segmented } from '../../ui/segmented';
import { ConfirmSheet } from '../../ui/sheet';
import { StatusLine } from '../status-line';
import { DirectionFields } from './direction-fields';
import { WhenFields } from './when-fields';
import { WindFields } from './wind-fields';

interface Question {
  about: 'delete' | 'discard';
  onConfirm: () => void;
}

export function AlarmEditor({ saved, lakeId }: { saved: Alarm | null; lakeId: LakeId }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const router = useRouter();
  const now = useCurrentHour();
  const { draft, change, isChanged, rule, problems, outlook, save } = useAlarmDraft(saved, lakeId);
  const form = useRef<FormScrollRef>(null);
  const [hasTried, setHasTried] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [question, setQuestion] = useState<Question | null>(null);
  const allowLeaving = usePreventRemove(isChanged, ({ repeat }) =>
    setQuestion({ about: 'discard', onConfirm: repeat }),
  );

  const problemIn = (field: DraftField | undefined): string | undefined => {
    const problem = field && problems[field];
    return problem && problemPhrase(locale, problem, draft);
  };
  const firstFault = DRAFT_FIELDS.find((field) => problems[field]);
  // Fields stay quiet while they are first typed in; until then the preview names what is missing.
  const fields = {
    draft,
    change,
    errorIn: (field: DraftField) => (hasTried ? problemIn(field) : undefined),
  };
  const noPreview =
    (hasTried && firstFault ? t('editor.incomplete') : problemIn(firstFault)) ??
    t('editor.noPreview');

  function showList(): void {
    allowLeaving();
    router.dismissTo('/alarms');
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setHasTried(true);
    if (rule) {
      setIsSaving(true);
      if (await save(rule)) showList();
      else setIsSaving(false);
    } else if (problems.minWind ?? problems.maxGust ?? problems.sector) {
      form.current?.scrollTo({ y: 0, animated: false });
    } else {
      form.current?.scrollToEnd({ animated: false });
    }
  }

  function askToDelete({ id }: Alarm): void {
    const onConfirm = (): void => {
      void alarmsStore.change(withoutAlarm(id));
      showList();
    };
    setQuestion({ about: 'delete', onConfirm });
  }

  return (
    <Screen
      title={t(saved ? 'editor.editTitle' : 'editor.newTitle')}
      parent="/alarms"
      actions={
        saved && (
          <IconButton
            icon="trash"
            label={t('editor.deleteAlarm')}
            onPress={() => askToDelete(saved)}
          />
        )
      }
    >
      <FormScroll
        ref={form}
        footer={
          <>
            {outlook ? (
              <StatusLine
                icon="bell"
                {...outlookPhrase(locale, outlook, 'editor.wouldMatch', now)}
              />
            ) : (
              <StatusLine icon="info" lead={noPreview} />
            )}
            <Button label={t('editor.save')} isBusy={isSaving} onPress={() => void submit()} />
          </>
        }
      >
        <Segmented
          label={t('editor.lake')}
          options={LAKE_IDS}
          nameOf={(lake) => t(`towns.${lake}`)}
          value={draft.lakeId}
          onChange={(lake) => change({ lakeId: lake })}
        />
        <WindFields {...fields} />
        <DirectionFields {...fields} />
        <WhenFields {...fields} />
      </FormScroll>
      {question && (
        <ConfirmSheet
          title={t(`editor.${question.about}Title`)}
          message={t(`editor.${question.about}Hint`)}
          confirmLabel={t(`editor.${question.about}`)}
          onConfirm={question.onConfirm}
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}
