import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Text } from "./Text";

interface ConfirmSheetProps extends Omit<BottomSheetProps, "children"> {
  message: string;
  confirmLabel: string;
  /** Give this where "Cancel" could be taken for the action itself. */
  closeLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  /** This is drawn between the message and the buttons. */
  children?: ReactNode;
}

/** Asks before an action. Use it in place of `Alert.alert`, which does nothing in a browser. */
export function ConfirmSheet({
  message,
  confirmLabel,
  closeLabel,
  onConfirm,
  destructive,
  busy,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheet}>
      <Text color="secondary">{message}</Text>
      {children}
      {!!error && <Notice tone="error" message={error} />}
      <Button label={confirmLabel} variant={destructive ? "danger" : "filled"} busy={busy} onPress={onConfirm} />
      <Button label={closeLabel ?? t("common.cancel")} variant="outline" onPress={sheet.onClose} />
    </BottomSheet>
  );
}
