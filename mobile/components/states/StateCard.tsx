import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

interface StateCardProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: "plain" | "insight" | "danger";
  /** What to do next. */
  children?: ReactNode;
}

const ICON_COLOURS = {
  plain: palette.action,
  insight: palette.insightText,
  danger: palette.danger,
};

/** An empty, waiting or refused state. */
export function StateCard({
  icon: Icon,
  title,
  body,
  tone = "plain",
  children,
}: StateCardProps): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.badge}>
        <Icon size={22} color={ICON_COLOURS[tone]} />
      </View>
      <Words level={2} kind="subheading" centred>
        {title}
      </Words>
      {body && (
        <Words kind="small" tone="soft" centred>
          {body}
        </Words>
      )}
      {children && <View style={styles.next}>{children}</View>}
    </Card>
  );
}

interface ErrorCardProps {
  title: string;
  body?: string;
  onRetry: () => void;
}

export function ErrorCard({ onRetry, ...text }: ErrorCardProps): ReactElement {
  return (
    <StateCard {...text} icon={CircleAlert} tone="danger">
      <Button kind="plain" label={t("common.retry")} onPress={onRetry} />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gap.lg },
  badge: {
    alignSelf: "center",
    padding: 12,
    borderRadius: corner.pill,
    backgroundColor: palette.veilLine,
  },
  next: { marginTop: gap.sm, gap: gap.sm },
});
