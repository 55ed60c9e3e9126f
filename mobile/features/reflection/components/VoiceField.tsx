import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import { memo, type ReactElement } from "react";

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

interface MicrophoneProps {
  listening: boolean;
  onPress: () => void;
}

// It is most of the field, and a keystroke does not change it.
const Microphone = memo(function Microphone({ listening, onPress }: MicrophoneProps) {
  return (
    <RoundButton
      icon={listening ? Square : Mic}
      kind={listening ? "main" : "bare"}
      label={t(listening ? "reflection.voice.stop" : "reflection.voice.start")}
      onPress={onPress}
    />
  );
});

/** A field that can also be spoken into. */
export function VoiceField({ onVoice, accessory, ...field }: VoiceFieldProps): ReactElement {
  const { offered, place, failure, toggle } = useDictation(field.value, (text) => {
    field.onChangeText(text);
    onVoice?.();
  });
  const status = place ?? failure;
  const microphone = offered && <Microphone listening={place !== null} onPress={toggle} />;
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
