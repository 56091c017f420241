import type { PropsWithChildren, ReactElement } from "react";

import { ErrorToastContext } from "../components/overlays/SheetError";
import { useToast } from "../hooks/useToast";

export function ErrorToastProvider({ children }: PropsWithChildren): ReactElement {
  const { toast } = useToast();
  return <ErrorToastContext value={toast?.isError ? toast : null}>{children}</ErrorToastContext>;
}
