import { noticeFailure, showNotice } from "@/components/ui/notice";
import { getAccess } from "@/features/access/useAccess";
import { briefsDue, markBriefFailed, renewBrief } from "@/features/brief/requests";
import { briefTask } from "@/lib/ai/brief";
import { coachTask } from "@/lib/ai/coach";
import { ACCESS_CODES } from "@/lib/ai/failure";
import { narrative, narrativeTask } from "@/lib/ai/narrative";
import { type AiRequest, dropRequests, enqueue, retryRequests } from "@/lib/ai/queue";
import { lastWeekStart, recapRequest, recapTask } from "@/lib/ai/recap";
import { dropAudioOfGoneRecaps } from "@/lib/ai/recapAudio";
import { runQueue } from "@/lib/ai/runner";
import { audioFiles } from "@/lib/device/audioFiles";
import { onSessionEnd } from "@/lib/session/session";
import { onRecordsChanged, type RecordChange } from "@/lib/store/write";
import { getToday, onNewDay } from "@/lib/time/today";
import { t } from "@/locales";

const tasks = { coach: coachTask, brief: briefTask, recap: recapTask, patterns: narrativeTask };

// A session's end stops the followers, so this outlives `start`.
onSessionEnd(async ({ wiped }) => {
  audioFiles.keepOnly([]);
  if (wiped) return;
  await Promise.all([narrative.set(null), dropRequests(({ kind }) => kind === "patterns")]);
});

/** Queues the briefs and the recap as they fall due, and sends what is queued. */
export function start(): () => void {
  // Should an answer not satisfy its request, asking again would only loop.
  const answered = new Map<string, AiRequest["version"]>();
  const nameOf = ({ kind, subject }: AiRequest): string => `${kind}/${subject}`;
  let mayAsk = false;

  function queueWhatIsDue(): void {
    const regained = !mayAsk;
    mayAsk = getAccess().ai;
    if (!mayAsk) return;
    if (regained) {
      noticeFailure(retryRequests(({ problem }) => ACCESS_CODES.includes(problem?.code ?? "")));
    }
    const today = getToday();
    for (const request of [...briefsDue(today), recapRequest(lastWeekStart(today))]) {
      const name = nameOf(request);
      if (!tasks[request.kind].isNeeded(request)) answered.delete(name);
      else if (!answered.has(name) || answered.get(name) !== request.version) {
        noticeFailure(enqueue(request));
      }
    }
  }

  function follow(changes: RecordChange[]): void {
    const entities = new Set(changes.map(({ entity }) => entity));
    if (entities.has("WeeklyRecap")) dropAudioOfGoneRecaps();
    // It may quote an entry that has just been changed or deleted.
    if (entities.has("Reflection") && narrative.get()) noticeFailure(narrative.set(null));
    for (const { entity, key, origin } of changes) {
      if (entity === "Reflection" && origin === "local" && getAccess().ai) {
        noticeFailure(renewBrief(key, getToday()));
      }
    }
    queueWhatIsDue();
  }

  dropAudioOfGoneRecaps();
  queueWhatIsDue();
  const stops = [
    onRecordsChanged(follow),
    onNewDay(queueWhatIsDue),
    runQueue({
      tasks,
      mayAsk: () => getAccess().ai,
      onAnswered(request) {
        if (tasks[request.kind].isNeeded(request)) answered.set(nameOf(request), request.version);
      },
      async onFailed({ kind, subject }) {
        if (kind === "brief") await markBriefFailed(subject);
      },
      onError: () => showNotice(t("common.saveFailed")),
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
