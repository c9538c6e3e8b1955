import { useMutation } from "@tanstack/react-query";

import { describeError } from "@/api/errors";
import { showToast } from "@/ui/Toast";

/** Runs an action that needs no network, and tells the user when it fails. */
export function useLocalAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  return useMutation({
    mutationFn: action,
    networkMode: "always",
    onError: (error) => showToast(describeError(error), "danger"),
  });
}
