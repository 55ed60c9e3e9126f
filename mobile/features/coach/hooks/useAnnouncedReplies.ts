import type { CoachMessage } from "@habit-coach/core/schemas/records";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak each new reply once, whole. */
export function useAnnouncedReplies(latest: CoachMessage | undefined): void {
  const announced = useRef(latest?.id);
  useEffect(() => {
    if (!latest || latest.id === announced.current) return;
    announced.current = latest.id;
    AccessibilityInfo.announceForAccessibility(latest.text);
  }, [latest]);
}
