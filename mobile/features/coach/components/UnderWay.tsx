import { METHODS, type PlaybookId } from "@habit-coach/core/coaching";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

interface UnderWayProps {
  playbook: PlaybookId;
  onLeave: () => void;
}

/** Names the guided conversation under way, and leaves it on a tap. */
export function UnderWay({ playbook, onLeave }: UnderWayProps): ReactElement {
  const name = t(`coach.playbooks.${playbook}.name`);
  const kind = METHODS.some((method) => method === playbook) ? "method" : "exercise";
  return (
    <Row style={styles.bar}>
      <Compass size={16} color={palette.insightText} />
      <Words kind="label" style={styles.name}>
        <Words kind="small" tone="soft">
          {t(`coach.guides.${kind}`)} ·{" "}
        </Words>
        {name}
      </Words>
      <Button
        kind="link"
        label={t("coach.guides.leaveShort")}
        aria-label={t("coach.guides.leave", { name })}
        onPress={onLeave}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: gap.md, borderRadius: corner.md, backgroundColor: palette.insightFill },
  name: { flex: 1 },
});
