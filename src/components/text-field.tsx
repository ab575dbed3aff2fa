import { type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput, TextInputProps } from "react-native";

import { describeError } from "@/i18n/describe-error";

import { FieldBox, FieldGroup, FieldInput } from "./field";
import { useUnmountEffect } from "./use-unmount-effect";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  error?: string | null;
  onBlur?: () => void;
}

/** With `maxLength`, it shows a character count. */
export function TextField({ label, error, onBlur, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength } = inputProps;
  return (
    <FieldGroup label={label} error={error}>
      <FieldBox
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        suffix={maxLength === undefined ? undefined : `${value.length}/${maxLength}`}
      >
        <FieldInput
          aria-label={label}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
      </FieldBox>
    </FieldGroup>
  );
}

interface CommittingTextFieldProps extends Pick<
  TextFieldProps,
  "label" | "value" | "maxLength" | "placeholder"
> {
  /** Throws an `ExpectedError` to refuse `text`. */
  onCommit: (text: string) => void;
}

/** Commits changed text once, when it loses focus or its sheet closes. */
export function CommittingTextField({ value, onCommit, ...fieldProps }: CommittingTextFieldProps) {
  const { t } = useTranslation();
  const [draftText, setDraftText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function commitDraft() {
    if (draftText === null) return;
    setDraftText(null);
    try {
      if (draftText !== value) onCommit(draftText);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(describeError(error, t));
    }
  }

  useUnmountEffect(commitDraft);

  return (
    <TextField
      {...fieldProps}
      value={draftText ?? value}
      error={errorMessage}
      onChangeText={setDraftText}
      onSubmitEditing={commitDraft}
      onBlur={commitDraft}
    />
  );
}
