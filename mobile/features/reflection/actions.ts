import type { Day } from "@habit-coach/core/day";
import { photosOf } from "@habit-coach/core/reflections/copies";
import { finished, type Form, formOf, sameContent } from "@habit-coach/core/reflections/form";
import type { Reflection } from "@habit-coach/core/schemas/records";
import type { Copy } from "@habit-coach/core/sync/conflicts";

import { noticeFailure } from "@/components/ui/notice";
import { isPhotoName, ownPhotos } from "@/lib/photos/store";
import { getRecords } from "@/lib/store/records";
import { deleteRecord, updateRecord } from "@/lib/store/write";

import { discardDraft } from "./drafts";

export async function finishReflection(
  date: Day,
  form: Form & { score: number },
  opened: Form,
): Promise<Reflection> {
  const saved = getRecords("Reflection").get(date);
  // Reading an entry through and finishing is no edit: it must not renew the brief, nor undo
  // what another device has saved since.
  const untouched = saved && (sameContent(form, opened) || sameContent(form, formOf(saved)));
  const entry = untouched
    ? saved
    : await updateRecord("Reflection", date, (latest) => finished(date, { form, opened }, latest));
  noticeFailure(discardDraft(date));
  return entry;
}

export async function deleteReflection(date: Day): Promise<void> {
  const entry = getRecords("Reflection").get(date);
  await deleteRecord("Reflection", date);
  await discardDraft(date);
  // Not left to the photo follower, which may not have started yet.
  await Promise.all(photosOf(entry).filter(isPhotoName).map(ownPhotos().remove));
}

/** Recovers or discards a conflict copy. A second tap finds it gone, and changes nothing. */
export async function settleCopy(
  date: Day,
  { completedAt }: Copy,
  how: (entry: Reflection, copy: Copy) => Reflection,
): Promise<void> {
  await updateRecord("Reflection", date, (entry) => {
    if (!entry) throw new Error("That entry has been deleted.");
    const copy = entry.conflictCopies?.find((other) => other.completedAt === completedAt);
    return copy ? how(entry, copy) : entry;
  });
}
