import { LIMITS } from "@habit-coach/core/limits";
import { day } from "@habit-coach/core/schemas/fields";
import { JOURNAL_LISTS } from "@habit-coach/core/schemas/journal";
import type { Profile } from "@habit-coach/core/schemas/records";

import type { Context } from "../../context";
import { updateProfile } from "../../db/profiles";
import { ApiError } from "../../errors";
import type { IdentityProvider } from "../identity/provider";
import { pushChanges } from "../sync/push";
import { readSampleStory, sampleJournal } from "./journal";

/** `onboarded` is set last, so a fill that was cut short is done again at the next sign-in. */
async function fill(context: Context, profile: Profile, today: string): Promise<Profile> {
  if (profile.onboarded) return profile;
  const journal = sampleJournal(readSampleStory(), profile, today);
  const changes = Object.entries(JOURNAL_LISTS).flatMap(([entity, list]) =>
    journal[list].map((record) => ({ entity, record })),
  );
  while (changes.length > 0) {
    await pushChanges(context, profile.id, { changes: changes.splice(0, LIMITS.syncChanges) });
  }
  return updateProfile(context.db, profile.id, (stored) => ({
    ...stored,
    onboarded: true,
    tier: "subscriber",
  }));
}

/** The token is the client's day. Each day has its own account, whose journal ends the day before. */
export function createSampleProvider(context: Context): IdentityProvider {
  return {
    async verify({ idToken: today }) {
      if (!day.safeParse(today).success || today < "1971") {
        throw new ApiError(
          400,
          "invalid_request",
          "idToken: Use today's date, written YYYY-MM-DD.",
        );
      }
      return { subject: today, prepare: (profile) => fill(context, profile, today) };
    },
  };
}
