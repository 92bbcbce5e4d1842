import { useState } from "react";
import { failureOf, useErrorText } from "@/i18n/useErrorText";

/** Runs one of the client's actions for a button, and says whether it is running and why it failed. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const errorText = useErrorText();
  const [state, setState] = useState<{ busy: boolean; failure?: ReturnType<typeof failureOf> }>({ busy: false });

  const run = (...args: Args) => {
    setState({ busy: true });
    action(...args).then(
      () => setState({ busy: false }),
      (error: unknown) => setState({ busy: false, failure: failureOf(error) }),
    );
  };

  return { run, busy: state.busy, failure: state.failure, error: state.failure && errorText(state.failure) };
}
