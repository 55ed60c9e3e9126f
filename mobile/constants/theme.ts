export const palette = {
  ground: "#0a0a0a",
  surface: "#141414",
  line: "#1f1f1f",
  track: "#2a2a2a",
  /** The edge of a control, at 3:1 against a surface. */
  outline: "#666666",
  veil: "rgba(255,255,255,0.04)",
  veilLine: "rgba(255,255,255,0.08)",
  scrim: "rgba(0,0,0,0.72)",
  clear: "transparent",
  text: "#ffffff",
  /** Secondary text on tinted grounds, where `muted` falls under 4.5:1. */
  soft: "#b3b3b3",
  muted: "#888888",
  action: "#FF3D00",
  actionFill: "rgba(255,61,0,0.2)",
  actionLine: "rgba(255,61,0,0.22)",
  /** White on the orange is under 4.5:1. */
  onAction: "#0a0a0a",
  insight: "#a259ff",
  insightText: "#bb8aff",
  insightFill: "rgba(162,89,255,0.12)",
  insightLine: "rgba(162,89,255,0.55)",
  good: "#00ff88",
  goodFill: "rgba(0,255,136,0.08)",
  goodLine: "rgba(0,255,136,0.35)",
  danger: "#ff4444",
  dangerFill: "rgba(255,68,68,0.08)",
  dangerLine: "rgba(255,68,68,0.35)",
} as const;

export const gradients = {
  hero: ["#3d1510", "#1a1010", palette.ground],
  action: ["#ff5a1f", palette.action],
} as const;

export const heatScale = ["#1a1a1a", "#4a2a1c", "#8c3a18", "#d14a12", palette.action] as const;
export const actionGlow = "0 6px 14px rgba(255,61,0,0.35)";

export const gap = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const corner = { sm: 12, md: 16, lg: 20, xl: 24, pill: 999 } as const;
export const size = { target: 44, button: 56, tabBar: 72, icon: 20, column: 480 } as const;
export const STEP_MS = 280;
