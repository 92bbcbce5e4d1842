import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/forms/useAction";
import { ConfirmSheet } from "@/ui";

export type Question = "regenerate" | "promote" | "demote" | "remove" | "leave" | "delete";

interface ConfirmActionProps {
  question: Question;
  /** This is the name of the group or member that the question is about. */
  name: string;
  action: () => Promise<unknown>;
  onClose: () => void;
  /** These are extra choices that go with the action. */
  children?: ReactNode;
}

/** Asks for confirmation before it runs the action. A refusal is shown in the sheet, which stays open. */
export function ConfirmAction({ question, name, action, onClose, children }: ConfirmActionProps) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction(() => action().then(onClose));
  return (
    <ConfirmSheet
      visible
      title={t(`groups.${question}Question`, { name })}
      message={t(`groups.${question}Warning`)}
      confirmLabel={t(`groups.${question}`)}
      destructive={question !== "promote" && question !== "demote"}
      busy={busy}
      error={error}
      onConfirm={run}
      onClose={onClose}
    >
      {children}
    </ConfirmSheet>
  );
}
