export const LIMITS = {
  textField: 10_000,
  chatMessage: 4_000,
  habitName: 60,
  collectionName: 40,
  habitTarget: 20,
  habits: 200,
  syncChanges: 500,
  syncBytes: 2_000_000,
  photoBytes: 5_000_000,
  photoEdge: 1600,
  daysBack: 7,
  recentReflections: 30,
} as const;
