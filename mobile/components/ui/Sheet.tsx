import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";

import { QuestionPanel, useOpenQuestion } from "./confirm";
import { SheetPanel, type SheetProps } from "./SheetPanel";
import { SheetWindow, useOpenWindows } from "./SheetWindow";
import { Veil } from "./Veil";

/** A bottom sheet, open for as long as it is mounted. A `confirm` takes its place until answered. */
export function Sheet(panel: SheetProps): ReactElement {
  const id = useId();
  const topmost = useOpenWindows(({ ids }) => ids.at(-1) === id);
  const question = useOpenQuestion(({ open }) => (topmost ? open : undefined));
  return (
    <SheetWindow
      id={id}
      label={(question ?? panel).title}
      onClose={question ? () => question.answer(false) : panel.onClose}
    >
      <View style={styles.fill}>
        <Veil hidden={!!question}>
          <SheetPanel {...panel} />
        </Veil>
        {question && (
          <View style={StyleSheet.absoluteFill}>
            <QuestionPanel open={question} />
          </View>
        )}
      </View>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
