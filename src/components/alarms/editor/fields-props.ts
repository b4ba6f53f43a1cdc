import type { AlarmDraft, DraftField } from '@/domain/alarm-draft';

/** What each part of the editor works with. */
export interface FieldsProps {
  draft: AlarmDraft;
  change: (changes: Partial<AlarmDraft>) => void;
  errorIn: (field: DraftField) => string | undefined;
}
