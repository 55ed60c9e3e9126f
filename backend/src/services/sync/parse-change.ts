import { day, id } from "@habit-coach/core/schemas/fields";
import { type Entity, RECORD_SCHEMAS } from "@habit-coach/core/schemas/records";
import {
  hasNaturalKey,
  keyOf,
  type ListedEntity,
  type Marker,
  splitLogKey,
  type Stored,
} from "@habit-coach/core/sync/keys";
import {
  type ChangeResult,
  markerSchema,
  type Origin,
  originSchema,
  type ProfileChange,
  profileChangeSchema,
} from "@habit-coach/core/sync/wire";
import * as z from "zod";

export type Refusal = Extract<ChangeResult, { status: "refused" }>;

/** `key` is unknown for a delete that names its record by id alone. */
export type ListedChange = {
  entity: ListedEntity;
  key?: string;
  record: Stored<ListedEntity>;
  origin?: Origin;
};
export type ParsedChange =
  ListedChange | { entity: "Profile"; change: ProfileChange; origin?: Origin };

export const changeSchema = z.object({
  entity: z.enum(Object.keys(RECORD_SCHEMAS) as Entity[]),
  record: z.record(z.string(), z.unknown()),
  origin: originSchema.optional(),
});

const logKeySchema = z
  .string()
  .refine((key) => /.:.{10}$/s.test(key) && day.safeParse(splitLogKey(key).date).success, {
    error: "Use the habit's id, a colon and the date.",
  });

function keySchemaOf(entity: ListedEntity): z.ZodType<string> {
  if (entity === "HabitLog") return logKeySchema;
  return entity === "Pattern" || !hasNaturalKey(entity) ? id : day;
}

function parse(input: unknown, profileId: string): ParsedChange {
  const { entity, record, origin } = changeSchema.parse(input);
  if (entity === "Profile") return { entity, origin, change: profileChangeSchema.parse(record) };
  if (record.deleted === true) {
    const marker = markerSchema.extend({ key: keySchemaOf(entity).optional() }).parse(record);
    const key = hasNaturalKey(entity) ? marker.key : marker.id;
    return { entity, origin, key, record: { ...marker, key } as Marker };
  }
  const owned = RECORD_SCHEMAS[entity].parse({ ...record, profileId });
  return { entity, origin, key: keyOf(entity, owned), record: owned };
}

export function refusal(input: unknown, code: string, message: string): Refusal {
  const { entity, record } = Object(input);
  const named = (value: unknown): string | undefined =>
    typeof value === "string" ? value : undefined;
  return {
    status: "refused",
    entity: named(entity),
    id: named(record?.id),
    error: { code, message },
  };
}

/** Each change is checked on its own, so that a bad one does not hold up the others. */
export function parseChange(input: unknown, profileId: string): ParsedChange | Refusal {
  try {
    return parse(input, profileId);
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    const problems = error.issues
      .slice(0, 5)
      .map(({ path, message }) => `${path.join(".") || "change"}: ${message}`);
    return refusal(input, "invalid_request", problems.join("; "));
  }
}
