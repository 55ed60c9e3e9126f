import type { FieldProps } from "@/components/ui/Field";

/** A phone's field grows by itself, and its return key starts a new line. */
export function useMessageInput(_text: string, _onSubmit: () => void): Partial<FieldProps> {
  return {};
}
