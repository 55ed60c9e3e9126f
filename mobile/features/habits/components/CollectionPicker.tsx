import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { useRecords } from "@/lib/store/records";
import { t } from "@/locales";

import type { HabitForm } from "../actions";
import { inOrder } from "../groups";

type Choice = Pick<HabitForm, "collectionId" | "collectionName">;

interface CollectionPickerProps {
  value: Choice;
  error?: string;
  onChange: (choice: Partial<Choice>) => void;
}

export function CollectionPicker({ value, error, onChange }: CollectionPickerProps): ReactElement {
  const options = [
    { id: null, name: t("habits.editor.none") },
    ...inOrder(useRecords("Collection")),
  ];
  const naming = value.collectionName !== undefined;
  return (
    <Column>
      <Words kind="label" tone="soft">
        {t("habits.editor.collection")}
      </Words>
      <Row wrap role="radiogroup" aria-label={t("habits.editor.collection")}>
        {options.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={!naming && value.collectionId === id}
            onPress={() => onChange({ collectionId: id, collectionName: undefined })}
          />
        ))}
        <Chip
          icon={Plus}
          label={t("habits.editor.newCollection")}
          selected={naming}
          onPress={() => onChange({ collectionName: value.collectionName ?? "" })}
        />
      </Row>
      {naming && (
        <Field
          autoFocus
          label={t("habits.editor.collectionName")}
          value={value.collectionName}
          error={error}
          onChangeText={(collectionName) => onChange({ collectionName })}
        />
      )}
    </Column>
  );
}
