import type { ReactElement, ReactNode } from "react";

import { BackButton } from "./BackButton";
import { Column, Row } from "./Flex";
import { Page, type PageProps } from "./Page";
import { Words } from "./Words";

interface ScreenProps extends Omit<PageProps, "header"> {
  title: string;
  subtitle?: string;
  /** Round buttons beside the title. */
  actions?: ReactNode;
  onBack?: () => void;
}

/** A titled page. Every screen but a tab has a back button. */
export function Screen({ title, subtitle, actions, onBack, ...page }: ScreenProps): ReactElement {
  const header = (
    <Row gap={page.tab ? "sm" : "md"}>
      {!page.tab && <BackButton onPress={onBack} />}
      <Column grow gap="none">
        <Words level={1} kind={page.tab ? "title" : "heading"} maxFontSizeMultiplier={1.4}>
          {title}
        </Words>
        {subtitle && (
          <Words kind="small" tone="muted">
            {subtitle}
          </Words>
        )}
      </Column>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
  return <Page {...page} header={header} />;
}
