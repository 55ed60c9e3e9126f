// Records with the spec's fields alone, for seeding an account.

export function habit(id: string, createdOn: string, fields = {}) {
  return {
    id,
    name: id,
    kind: "do",
    scheduleDays: [0, 1, 2, 3, 4, 5, 6],
    targetCount: 1,
    archived: false,
    createdAt: `${createdOn}T12:00:00.000Z`,
    ...fields,
  };
}

export function habitLog(habitId: string, date: string, fields = {}) {
  const loggedAt = `${date}T12:00:00.000Z`;
  return { id: `${habitId}-${date}`, habitId, date, count: 1, slipped: false, loggedAt, ...fields };
}

export function reflection(date: string, fields = {}) {
  return {
    id: `night-${date}`,
    date,
    score: 6,
    win: "",
    lesson: "",
    goal: "",
    voiceUsed: false,
    healthWritten: false,
    completedAt: `${date}T21:00:00.000Z`,
    ...fields,
  };
}
