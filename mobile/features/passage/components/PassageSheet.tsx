import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import { PassageQuote } from "./PassageQuote";
import { WithPassages } from "./WithPassages";

interface PassageSheetProps {
  passageId: number;
  onClose: () => void;
}

/** A passage that the coach cited, opened over the conversation. */
export function PassageSheet({ passageId, onClose }: PassageSheetProps): ReactElement {
  return (
    <Sheet title={t("passage.cited")} onClose={onClose}>
      <WithPassages>
        {({ passageById }) => {
          const passage = passageById(passageId);
          if (!passage) return <Words tone="soft">{t("passage.unknown")}</Words>;
          return (
            <>
              <Card tone="insight">
                <PassageQuote passage={passage} />
              </Card>
              <Column gap="xs">
                <Words kind="eyebrow" tone="muted">
                  {t("passage.askYourself")}
                </Words>
                <Words kind="subheading">{passage.question}</Words>
              </Column>
            </>
          );
        }}
      </WithPassages>
    </Sheet>
  );
}
