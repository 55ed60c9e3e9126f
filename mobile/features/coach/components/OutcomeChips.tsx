import { type Outcome, OUTCOMES } from "@habit-coach/core/coaching";
import type { ReactElement } from "react";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { t } from "@/locales";

interface OutcomeChipsProps {
  /** The plan or goal being answered for. */
  what: string;
  outcome?: Outcome | null;
  /** Null when the chosen answer is tapped again, which takes it back. */
  onChange: (outcome: Outcome | null) => void;
}

export function OutcomeChips({ what, outcome, onChange }: OutcomeChipsProps): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={t("coach.outcomes.label", { what })}>
      {OUTCOMES.map((choice) => (
        <Chip
          key={choice}
          label={t(`coach.outcomes.${choice}`)}
          selected={choice === outcome}
          onPress={() => onChange(choice === outcome ? null : choice)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}
