import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { ActionButton } from "@/components/action-button";
import { FieldGroup } from "@/components/field";
import { SheetFooter } from "@/components/sheet-footer";
import { TextField } from "@/components/text-field";
import { describeError } from "@/i18n/describe-error";
import { MAX_NAME_LENGTH } from "@/model/limits";
import { projectSettingsSchema } from "@/model/schemas/project";

interface ProjectNameFormProps {
  initialName: string;
  submitLabel: string;
  onEdit: () => void;
  /** Receives the trimmed, valid name. A rejection is shown, and the form keeps its input. */
  onSubmit: (name: string) => Promise<void>;
  /** Further fields. Without any, the keyboard's return key submits. */
  children?: ReactNode;
}

export function ProjectNameForm({
  initialName,
  submitLabel,
  onEdit,
  onSubmit,
  children,
}: ProjectNameFormProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [name, setName] = useState(initialName);
  const [isNameRefused, setIsNameRefused] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string | null>(null);

  function changeName(text: string) {
    setName(text);
    setIsNameRefused(false);
    onEdit();
  }

  async function submitForm() {
    const result = projectSettingsSchema.shape.name.safeParse(name);
    if (!result.success) {
      setIsNameRefused(true);
      inputRef.current?.focus();
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(result.data);
    } catch (error) {
      setSubmitError(describeError(error, t));
      setIsSubmitting(false);
    }
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={t("common.name")}
        placeholder={t("projects.fields.namePlaceholder")}
        value={name}
        error={
          isNameRefused ? t("projects.fields.nameInvalid", { maximum: MAX_NAME_LENGTH }) : null
        }
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        onChangeText={changeName}
        onSubmitEditing={children ? undefined : submitForm}
      />
      {children}
      <SheetFooter>
        <FieldGroup error={submitError}>
          <ActionButton label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
        </FieldGroup>
      </SheetFooter>
    </>
  );
}
