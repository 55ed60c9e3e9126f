import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";

import { Field, type FieldProps } from "@/components/ui/Field";
import { Column } from "@/components/ui/Flex";
import { RoundButton } from "@/components/ui/RoundButton";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import { useDictation } from "../hooks/useDictation";

interface VoiceFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Called when speech, not typing, changed the text. */
  onVoice?: () => void;
}

/** A field that can also be spoken into. */
export function VoiceField({ onVoice, accessory, ...field }: VoiceFieldProps): ReactElement {
  const { offered, place, failure, toggle } = useDictation(field.value, (text) => {
    field.onChangeText(text);
    onVoice?.();
  });
  const status = place ?? failure;
  const microphone = offered && (
    <RoundButton
      icon={place ? Square : Mic}
      kind={place ? "main" : "bare"}
      label={t(place ? "reflection.voice.stop" : "reflection.voice.start")}
      onPress={toggle}
    />
  );
  return (
    <Column>
      <Field
        {...field}
        accessory={
          (microphone || accessory) && (
            <>
              {microphone}
              {accessory}
            </>
          )
        }
      />
      {status && (
        <Words role="status" aria-live="polite" kind="caption" tone="soft">
          {t(`reflection.voice.${status}`)}
        </Words>
      )}
    </Column>
  );
}
