import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { t } from "@/locales";

import { Row } from "./Flex";
import { RoundButton } from "./RoundButton";
import { Words } from "./Words";

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: StepperProps): ReactElement {
  return (
    <Row role="group" aria-label={label}>
      <RoundButton
        icon={Minus}
        label={t("common.less", { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Words kind="heading" centred aria-live="polite" style={{ minWidth: 40 }}>
        {format(value)}
      </Words>
      <RoundButton
        icon={Plus}
        label={t("common.more", { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
