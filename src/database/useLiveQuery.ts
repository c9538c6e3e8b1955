import { useEffect, useState } from "react";

import { accountState } from "@/account/accountState";
import { getAccountStorage } from "@/database/accountStorage";
import type { Reader } from "@/database/Database";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

export interface LiveQuery<Result> {
  /** Undefined until the first result. After a change of arguments it is the previous result. */
  data: Result | undefined;
  error: unknown;
  /** True until the query has run with the current arguments. */
  isLoading: boolean;
  /** Runs the query again, as after an error. */
  retry: () => void;
}

interface Outcome<Result> {
  accountId?: string;
  argumentsJson?: string;
  data?: Result;
  error?: unknown;
}

/**
 * Runs `select(reader, ...queryArguments)`, and again whenever a table that it reads changes.
 * `select` is a module-level function, and its arguments are JSON values.
 */
export function useLiveQuery<Arguments extends unknown[], Result>(
  select: (reader: Reader, ...queryArguments: Arguments) => PromiseLike<Result>,
  ...queryArguments: Arguments
): LiveQuery<Result> {
  const accountId = useStoreSnapshot(accountState).user?.id;
  // In an array JSON would turn an undefined argument into null.
  const argumentsJson = JSON.stringify({ ...queryArguments, length: queryArguments.length });
  const [outcome, setOutcome] = useState<Outcome<Result>>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!accountId) return;
    const parsedArguments = Array.from(JSON.parse(argumentsJson)) as Arguments;
    let isActive = true;
    let stopWatching: (() => void) | undefined;
    const reportData = (data: Result) => setOutcome({ accountId, argumentsJson, data });
    const reportError = (error: unknown) => setOutcome({ accountId, argumentsJson, error });
    getAccountStorage(accountId).then(({ database }) => {
      const query = (reader: Reader) => select(reader, ...parsedArguments);
      if (isActive) stopWatching = database.watch(query, reportData, reportError);
    }, reportError);
    return () => {
      isActive = false;
      stopWatching?.();
    };
  }, [accountId, argumentsJson, retryCount, select]);

  const current: Outcome<Result> = outcome.accountId === accountId ? outcome : {};
  return {
    data: current.data,
    error: current.error,
    isLoading: current.argumentsJson !== argumentsJson,
    retry: () => setRetryCount(retryCount + 1),
  };
}
