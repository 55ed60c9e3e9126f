import { noticeFailure } from "@/components/ui/notice";
import { localValue } from "@/lib/store/local";

const drafts = localValue<Partial<Record<string, object>>>("coachDrafts", {});

interface Draft<T> {
  value: T;
  change: (fields: Partial<T>) => void;
  discard: () => Promise<void>;
}

/** A sheet's fields, kept until they are saved, so that closing the sheet loses nothing. */
export function useDraft<T extends object>(name: string, initial: T): Draft<T> {
  return {
    value: { ...initial, ...drafts.use()[name] },
    change: (fields) =>
      noticeFailure(drafts.update((all) => ({ ...all, [name]: { ...all[name], ...fields } }))),
    discard: () => drafts.update(({ [name]: _discarded, ...others }) => others),
  };
}
