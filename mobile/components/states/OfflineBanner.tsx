import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { gap, palette } from "@/constants/theme";
import { useOnline } from "@/lib/sync/status";
import { t } from "@/locales";

export function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  if (online) return null;
  return (
    <Row role="status" style={styles.banner}>
      <CloudOff size={14} color={palette.soft} />
      <Words kind="caption" tone="soft" style={styles.text}>
        {t("common.offline")}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: "center", padding: gap.sm, backgroundColor: palette.line },
  text: { flexShrink: 1 },
});
