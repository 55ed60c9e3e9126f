import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

import { size } from "@/constants/theme";
import { t } from "@/locales";

import { AndroidBack } from "./AndroidBack";
import { BackButton } from "./BackButton";
import { Entrance } from "./Entrance";
import { Column, Row } from "./Flex";
import { Page } from "./Page";
import { ProgressBar } from "./ProgressBar";
import { Words } from "./Words";

interface StepPageProps {
  /** From 1. */
  step: number;
  steps: number;
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Sits opposite the back button. */
  corner?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function StepPage({
  step,
  steps,
  title,
  subtitle,
  onBack,
  corner,
  footer,
  children,
}: StepPageProps): ReactElement {
  const header = (
    <>
      {Platform.OS === "android" && onBack && <AndroidBack onPress={onBack} />}
      <Row style={{ minHeight: size.target }}>
        <View style={{ flex: 1 }}>{onBack && <BackButton onPress={onBack} />}</View>
        <Words kind="label" tone="muted">
          {t("common.stepOf", { step, steps })}
        </Words>
        <View style={{ flex: 1, alignItems: "flex-end" }}>{corner}</View>
      </Row>
      <ProgressBar value={step} max={steps} label={t("common.stepProgress", { step, steps })} />
    </>
  );
  return (
    // The key starts each step scrolled to its top.
    <Page key={step} header={header} footer={footer}>
      <Entrance>
        <Column>
          <Words level={1} kind="question">
            {title}
          </Words>
          {subtitle && <Words tone="muted">{subtitle}</Words>}
        </Column>
        {children}
      </Entrance>
    </Page>
  );
}
